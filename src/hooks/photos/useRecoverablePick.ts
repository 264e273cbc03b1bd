import { useEffect } from 'react';

import type { PickedImage } from '@/services/ImageSource';
import { getRecoveredPickStore, runRecoverablePick, type PickRoute } from '@/store/photos/pendingPickStore';

import { useAppStore, useServices } from '../useServices';

/**
 * Returns a function that runs a picker. When Android destroys the activity meanwhile, the app reopens `route`
 * and calls `onRecovered` with the picked images.
 */
export function useRecoverablePick(
  route: PickRoute,
  onRecovered: (images: PickedImage[]) => void,
): <Result>(openPicker: () => Promise<Result>) => Promise<Result> {
  const services = useServices();
  const recoveredPick = useAppStore(getRecoveredPickStore, (state) => state.pick);

  useEffect(() => {
    const store = getRecoveredPickStore(services);
    if (recoveredPick?.pathname !== route.pathname || store.getState().pick !== recoveredPick) return;
    store.setState({ pick: null });
    onRecovered(recoveredPick.images);
  }, [onRecovered, recoveredPick, route.pathname, services]);

  return (openPicker) => runRecoverablePick(services, route, openPicker);
}
