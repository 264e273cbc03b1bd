import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatBearing } from '@/domain/sky/formatBearing';
import { getMoonState } from '@/domain/sky/moonState';
import type { NextMoonPhases } from '@/domain/sky/nextMoonPhases';
import type { HorizonEvent } from '@/domain/sky/sunDay';
import { formatDate } from '@/domain/time/formatDate';
import { formatTime } from '@/domain/time/formatTime';
import { getLocalDate } from '@/domain/time/timeZone';
import type { Sky } from '@/hooks/home/useSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { MoonPhase } from './MoonPhase';

function MoonFact({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="calloutStrong">{value}</AppText>
    </View>
  );
}

interface MoonCardProps {
  sky: Sky;
  nextPhases: NextMoonPhases | undefined;
}

export function MoonCard({ sky: { location, day, now, isToday }, nextPhases }: MoonCardProps) {
  const styles = useStyles();
  const timeFormat = useTimeFormat(location.timeZone);
  const { rise, set, polarState } = day.moon;
  const { phaseDeg, phaseName, illumination } = getMoonState(
    isToday ? now : (day.sun.sunset?.time ?? day.sun.noon),
  );
  const illuminationText = t('home.moon.illumination', { percent: Math.round(illumination * 100) });

  const formatEvent = (event: HorizonEvent | null) =>
    event
      ? `${formatTime(event.time, timeFormat)} · ${formatBearing(event.azimuthDeg)}`
      : t('home.moon.noEvent');
  const formatPhaseDate = (time: number) =>
    formatDate(getLocalDate(time, location.timeZone), 'weekdayDayMonth');

  return (
    <Card>
      <View style={styles.summary}>
        <MoonPhase phaseDeg={phaseDeg} lat={location.lat} size={76} hasBackdrop />
        <View style={styles.summaryText}>
          <AppText variant="label" role="heading">
            {t('home.moon.title')}
          </AppText>
          <AppText variant="heading">{t(`home.moon.phase.${phaseName}`)}</AppText>
          <AppText variant="callout" color="textSecondary">
            {polarState ? `${illuminationText} · ${t(`home.moon.${polarState}`)}` : illuminationText}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        {!polarState && (
          <View style={styles.factRow}>
            <MoonFact label={t('home.moon.rise')} value={formatEvent(rise)} />
            <MoonFact label={t('home.moon.set')} value={formatEvent(set)} />
          </View>
        )}
        {nextPhases && (
          <View style={styles.factRow}>
            <MoonFact label={t('home.moon.nextFull')} value={formatPhaseDate(nextPhases.fullTime)} />
            <MoonFact label={t('home.moon.nextNew')} value={formatPhaseDate(nextPhases.newTime)} />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1, gap: spacing.xxs },
  facts: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  factRow: { flexDirection: 'row', gap: spacing.md },
  fact: { flex: 1 },
}));
