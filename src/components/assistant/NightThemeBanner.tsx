import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

export function NightThemeBanner() {
  const theme = usePreference('theme');
  const updatePreferences = useUpdatePreferences();
  if (theme === 'night') return null;
  return (
    <Banner
      icon="telescope-outline"
      message={t('assistant.result.nightTheme')}
      action={{
        label: t('assistant.result.useNightTheme'),
        variant: 'plain',
        onPress: () => updatePreferences({ theme: 'night' }),
      }}
    />
  );
}
