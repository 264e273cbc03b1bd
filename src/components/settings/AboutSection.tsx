import Constants from 'expo-constants';
import { router } from 'expo-router';

import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function AboutSection() {
  return (
    <>
      <SectionLabel>{t('settings.about')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="hand-left-outline"
          title={t('settings.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('settings.credits.title')}
          onPress={() => router.navigate('/credits')}
        />
      </ListGroup>
      <AppText variant="secondary" align="center" selectable>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </>
  );
}
