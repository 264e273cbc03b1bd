import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { formatGearShortName } from '@/domain/gear/gearNames';
import { getKeeperRate, type LensUsage, type Statistics } from '@/domain/journal/computeStatistics';
import { useOpenLensUsage } from '@/hooks/journal/useStatistics';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { formatPercentage } from './formatPercentage';

/** The cards stack on a screen that cannot give each this width, multiplied by the font scale. */
const MIN_CARD_WIDTH = 156;
/** A longer figure does not fit `MIN_CARD_WIDTH` at full size. */
const MAX_LARGE_FIGURE_LENGTH = 5;

interface FigureCardProps {
  label: string;
  figure: string | undefined;
  detail: string;
  onPress?(): void;
}

function FigureCard({ label, figure = t('common.missingValue'), detail, onPress }: FigureCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <Card
        label={label}
        onPress={onPress}
        accessibilityLabel={`${label}: ${figure}, ${detail}`}
        style={styles.card}
      >
        <AppText
          variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'figure'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {figure}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </Card>
    </View>
  );
}

function describeLensUsage({ sessionCount, photoCount }: LensUsage, statistics: Statistics): string {
  const params =
    sessionCount > 0
      ? { usedCount: sessionCount, total: t('journal.sessionCount', { count: statistics.sessionCount }) }
      : { usedCount: photoCount, total: t('journal.photoCount', { count: statistics.photoCount }) };
  return t('statistics.topLens.detail', params);
}

export function HeadlineFigures({ statistics }: { statistics: Statistics }) {
  const openLensUsage = useOpenLensUsage(statistics.dateRange);
  const { keeperCount, ratedCount, lenses } = statistics;
  const keeperRate = getKeeperRate(statistics);
  const [topUsage] = lenses;
  return (
    <View style={styles.row}>
      <FigureCard
        label={t('statistics.keeperRate.label')}
        figure={keeperRate === null ? undefined : formatPercentage(keeperRate)}
        detail={t(`statistics.keeperRate.${keeperRate === null ? 'hint' : 'detail'}`, {
          keeperCount,
          ratedCount,
        })}
      />
      <FigureCard
        label={t('statistics.topLens.label')}
        figure={topUsage && formatGearShortName(topUsage.lens)}
        detail={topUsage ? describeLensUsage(topUsage, statistics) : t('statistics.topLens.hint')}
        onPress={topUsage && (() => openLensUsage(topUsage))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  column: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxs },
});
