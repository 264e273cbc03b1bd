import { getYear, listMonths } from './calendarMonth';
import type { MonthCount } from './computeStatistics';

/** Returns January to December of each year that has a session, the newest year first. */
export function groupByYear(months: readonly MonthCount[]): { year: string; months: MonthCount[] }[] {
  const countsByMonth = new Map(
    months
      .filter(({ sessionCount }) => sessionCount > 0)
      .map(({ month, sessionCount }) => [month, sessionCount]),
  );
  return [...new Set([...countsByMonth.keys()].map(getYear))].reverse().map((year) => ({
    year,
    months: listMonths(`${year}-01`, `${year}-12`).map((month) => ({
      month,
      sessionCount: countsByMonth.get(month) ?? 0,
    })),
  }));
}
