import { useActiveLocation } from '@/hooks/locations/useActiveLocation';

import { LocationHome } from './LocationHome';
import { NoLocationHome } from './NoLocationHome';

export function HomeScreen() {
  const { location, source, status, refresh } = useActiveLocation();
  if (!location) return <NoLocationHome isLoading={status === 'loading'} refreshLocation={refresh} />;
  return (
    <LocationHome location={location} isDeviceLocation={source === 'device'} refreshLocation={refresh} />
  );
}
