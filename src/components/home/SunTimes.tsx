import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { SunDay } from '@/domain/sky/sunDay';
import { formatTime, type TimeFormat } from '@/domain/time/formatTime';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

export function SunTimes({ sun, timeFormat }: { sun: SunDay; timeFormat: TimeFormat }) {
  const { sunrise, sunset, polarState } = sun;
  if (polarState) {
    return (
      <View style={styles.polarState}>
        <AppText variant="calloutStrong">{t('home.sun.noSunset')}</AppText>
        <AppText variant="secondary" align="center">
          {t(`home.sun.${polarState}`)}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.times}>
      <AppText variant="calloutStrong" style={styles.time}>
        {sunrise
          ? t('home.sun.sunrise', { time: formatTime(sunrise.time, timeFormat) })
          : t('home.sun.noSunrise')}
      </AppText>
      <AppText variant="calloutStrong" align="right" style={styles.time}>
        {sunset
          ? t('home.sun.sunset', { time: formatTime(sunset.time, timeFormat) })
          : t('home.sun.noSunset')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  polarState: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  time: { flexShrink: 1 },
});
