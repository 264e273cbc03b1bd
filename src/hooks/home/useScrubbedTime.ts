import { useCallback, useEffect, useState } from 'react';

import type { SkyDay } from '@/domain/sky/skyDay';
import { containsTime } from '@/domain/time/interval';

import { useServices } from '../useServices';

interface ScrubbedTime {
  scrubbedTime: number | null;
  scrubTo(time: number): void;
  resetScrub(): void;
}

/**
 * Holds the time picked on the sun curve of `day`, until `day` changes or the app returns to the foreground.
 * Plays a haptic tick when the scrub enters a light period.
 */
export function useScrubbedTime(day: SkyDay): ScrubbedTime {
  const { appState, haptics } = useServices();
  const [scrub, setScrub] = useState<{ day: SkyDay; time: number } | null>(null);
  const scrubbedTime = scrub?.day === day ? scrub.time : null;

  const scrubTo = useCallback(
    (time: number) =>
      setScrub((current) => (current?.day === day && current.time === time ? current : { day, time })),
    [day],
  );
  const resetScrub = useCallback(() => setScrub(null), []);
  useEffect(() => appState.onForeground(resetScrub), [appState, resetScrub]);

  const period = day.lightPeriods.find(
    (candidate) => scrubbedTime !== null && containsTime(candidate, scrubbedTime),
  );
  useEffect(() => {
    if (period) haptics.playTick();
  }, [haptics, period]);

  return { scrubbedTime, scrubTo, resetScrub };
}
