import { useDeferredValue, useMemo } from 'react';

import { computeSkyOutlook, type SkyOutlook } from '@/domain/sky/skyOutlook';

import type { Sky } from './useSky';

/** Searches for the coming weeks' events in a render after the one that shows `sky`. Null until the first one. */
export function useSkyOutlook({ location, date, night }: Sky): SkyOutlook | null {
  const query = useMemo(() => ({ location, date, nightDate: night.date }), [location, date, night.date]);
  const deferredQuery = useDeferredValue<typeof query | null>(query, null);
  return useMemo(
    () =>
      deferredQuery && computeSkyOutlook(deferredQuery.location, deferredQuery.date, deferredQuery.nightDate),
    [deferredQuery],
  );
}
