import type { Statistics } from '@/domain/journal/computeStatistics';
import type { HistogramBin } from '@/domain/journal/histogram';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { BarChart } from './BarChart';

interface DistributionCardProps {
  name: 'iso' | 'focalLength';
  bins: readonly HistogramBin[];
  caption?: string;
}

/** The last bin is open-ended, which its label shows with a plus sign. */
export function DistributionCard({ name, bins, caption }: DistributionCardProps) {
  const label = t(`statistics.${name}.label`);
  const maxCount = Math.max(...bins.map(({ count }) => count));
  const bars = bins.map(({ value, count }, index) => {
    const axisLabel = index === bins.length - 1 ? `${value}+` : String(value);
    const description = `${t(`statistics.${name}.bin`, { value: axisLabel })}: ${t('journal.photoCount', { count })}`;
    return { axisLabel, description, value: count };
  });
  return (
    <Card label={label}>
      {maxCount === 0 ? (
        <AppText color="textSecondary">{t(`statistics.${name}.hint`)}</AppText>
      ) : (
        <>
          <BarChart label={label} bars={bars} maxValue={maxCount} />
          {!!caption && <AppText variant="secondary">{caption}</AppText>}
        </>
      )}
    </Card>
  );
}

export function FocalLengthCard({ statistics: { focalLengthBins, photoCount } }: { statistics: Statistics }) {
  const missingCount = focalLengthBins.reduce((remainder, { count }) => remainder - count, photoCount);
  const sentences = [
    t('statistics.focalLength.caption'),
    missingCount > 0 && t('statistics.focalLength.missing', { count: missingCount }),
  ];
  return (
    <DistributionCard
      name="focalLength"
      bins={focalLengthBins}
      caption={sentences.filter(Boolean).join(' ')}
    />
  );
}
