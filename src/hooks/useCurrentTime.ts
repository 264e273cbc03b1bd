import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time/durations';

import { useServices } from './useServices';

/** Returns the time, updated at the start of each minute and on return to the foreground. */
export function useCurrentTime(): number {
  const { clock, appState } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate() {
      timer = setTimeout(updateTime, MINUTE_MS - (clock.now() % MINUTE_MS));
    }

    function updateTime() {
      clearTimeout(timer);
      setCurrentTime(clock.now());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = appState.onForeground(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, clock]);

  return currentTime;
}
