import { router } from 'expo-router';
import { useMemo } from 'react';

import type { DateRange } from '@/domain/journal/calendarMonth';
import {
  computeStatistics,
  type LensUsage,
  type Statistics,
  type StatisticsPeriod,
} from '@/domain/journal/computeStatistics';

import { useGalleryFilter } from '../photos/useGalleryPhotos';
import { useCollection } from '../useRecords';
import { openFilteredSessions } from './sessionRoutes';
import { useToday } from './useSessions';

export function useStatistics(period: StatisticsPeriod): Statistics {
  const sessions = useCollection('sessions').items;
  const photos = useCollection('photos').items;
  const gear = useCollection('gear').items;
  const today = useToday();
  return useMemo(
    () => computeStatistics({ sessions, photos, gear }, period, today),
    [gear, period, photos, sessions, today],
  );
}

/** Returns a function that lists the sessions of a lens in `dateRange`, or its photos when it has no such session. */
export function useOpenLensUsage(dateRange: DateRange): (usage: LensUsage) => void {
  const [, setGalleryFilter] = useGalleryFilter();
  return ({ lens, sessionCount }) => {
    if (sessionCount > 0) return openFilteredSessions({ gearId: lens.id, ...dateRange });
    setGalleryFilter({ gearId: lens.id });
    router.dismissTo({ pathname: '/journal', params: { section: 'gallery' } });
  };
}
