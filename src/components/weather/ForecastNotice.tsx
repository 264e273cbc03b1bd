import { View } from 'react-native';

import type { LocationForecast } from '@/hooks/locations/useForecast';
import { t } from '@/i18n';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';

const PLACEHOLDER_CELL_COUNT = 6;

const NOTICE_ICONS = {
  notConfigured: 'cloud-outline',
  past: 'calendar-outline',
  future: 'calendar-outline',
  offline: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
} satisfies Record<string, IconName>;

function getNoticeType(forecast: LocationForecast, isPast: boolean): keyof typeof NOTICE_ICONS | 'loading' {
  if (!forecast.isConfigured) return 'notConfigured';
  if (isPast) return 'past';
  if (forecast.isLoading) return 'loading';
  if (!forecast.isOnline) return 'offline';
  return forecast.failure ? 'failed' : 'future';
}

/** Says why the strip has no hours. */
export function ForecastNotice({ forecast, isPast }: { forecast: LocationForecast; isPast: boolean }) {
  const styles = useStyles();
  const type = getNoticeType(forecast, isPast);
  if (type === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('weather.loading')} style={styles.placeholders}>
        {Array.from({ length: PLACEHOLDER_CELL_COUNT }, (_, index) => (
          <View key={index} style={styles.placeholder} />
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.notice}>
        <IconBadge icon={NOTICE_ICONS[type]} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t(`weather.unavailable.${type}.title`)}</AppText>
          <AppText variant="secondary">
            {type === 'failed'
              ? t(`weather.failure.${forecast.failure ?? 'unreachable'}`)
              : t(`weather.unavailable.${type}.message`)}
          </AppText>
        </View>
      </View>
      {type === 'failed' && (
        <Button size="small" variant="secondary" label={t('common.retry')} onPress={forecast.refresh} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  placeholders: { flexDirection: 'row', gap: 6 },
  placeholder: { flex: 1, height: 120, borderRadius: radius.md, backgroundColor: colors.fill },
}));
