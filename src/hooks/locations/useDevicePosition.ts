import { useEffect } from 'react';

import { getDevicePositionStore } from '@/store/locations/devicePositionStore';

import { useAppStore, useServices } from '../useServices';

/** Subscribes to the device position state, which is refreshed at launch and on return to the foreground. */
export function useDevicePosition() {
  const { appState } = useServices();
  const state = useAppStore(getDevicePositionStore, (currentState) => currentState);
  const { start, refresh } = state;
  useEffect(() => {
    void start();
    return appState.onForeground(() => void refresh());
  }, [appState, refresh, start]);
  return state;
}
