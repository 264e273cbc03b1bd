import { useMemo } from 'react';

import type { TimeFormat } from '@/domain/time/formatTime';

import { usePreference } from './usePreferences';
import { useServices } from './useServices';

/** Returns the user's clock format for `timeZone`, which defaults to the phone's. */
export function useTimeFormat(timeZone?: string): TimeFormat {
  const { clock } = useServices();
  const uses24HourClock = usePreference('uses24HourClock');
  const resolvedTimeZone = timeZone ?? clock.getTimeZone();
  return useMemo(
    () => ({ timeZone: resolvedTimeZone, uses24HourClock }),
    [resolvedTimeZone, uses24HourClock],
  );
}
