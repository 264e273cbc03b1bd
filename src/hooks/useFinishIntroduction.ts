import { router, type Href } from 'expo-router';

import { getPreferencesStore } from '@/store/preferencesStore';

import { useServices } from './useServices';

/** Returns a function that leaves the introduction for `destination`, even when that cannot be stored. */
export function useFinishIntroduction(): (destination: Href) => void {
  const services = useServices();
  return (destination) => {
    const store = getPreferencesStore(services);
    store.setState(({ value }) => ({ value: { ...value, hasSeenIntroduction: true } }));
    store.getState().update({ hasSeenIntroduction: true }).catch(services.logError);
    router.dismissTo(destination);
  };
}
