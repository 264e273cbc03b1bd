import { addMonths } from '@/domain/journal/calendarMonth';
import { formatMonth } from '@/domain/time/formatDate';
import { t } from '@/i18n';

import { LockedFeature } from '../pro/LockedFeature';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { BarChart } from './BarChart';

const EXAMPLE_COUNTS = [3, 2, 4, 6, 8, 5, 6, 4, 5, 7, 3, 2];

export function LockedStatistics() {
  const bars = EXAMPLE_COUNTS.map((value, index) => {
    const month = addMonths('2000-01', index);
    return {
      axisLabel: formatMonth(month, 'narrow'),
      description: `${formatMonth(month, 'long')}: ${value}`,
      value,
    };
  });
  return (
    <LockedFeature feature="statistics" icon="stats-chart">
      <Card
        label={t('statistics.months.label')}
        accessory={<Badge variant="secondary" label={t('statistics.example')} />}
      >
        <BarChart label={t('statistics.example')} bars={bars} maxValue={Math.max(...EXAMPLE_COUNTS)} />
      </Card>
    </LockedFeature>
  );
}
