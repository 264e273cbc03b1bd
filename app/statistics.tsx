import { StatisticsScreen } from '@/components/statistics/StatisticsScreen';

export default function StatisticsRoute() {
  return <StatisticsScreen />;
}
