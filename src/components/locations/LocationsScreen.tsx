import { router } from 'expo-router';

import { goBack } from '@/hooks/navigation';
import { useActiveLocation } from '@/hooks/locations/useActiveLocation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { saveAndSelectLocation, selectDeviceLocation } from '@/store/locations/locationSelectionStore';
import type { GeoLocation } from '@/types/location';

import { RecordGate } from '../ui/RecordGate';
import { StackScreen } from '../ui/Screen';
import { type LocationOrigin, LocationPicker } from './LocationPicker';

const COLLECTIONS = ['locations'] as const;

/** Chooses the active location. A chosen city joins the saved locations. */
export function LocationsScreen() {
  const services = useServices();
  const active = useActiveLocation();
  const [activateLocation] = useAsyncAction(async (location: GeoLocation, origin: LocationOrigin) => {
    if (origin === 'coordinates') {
      router.replace({
        pathname: '/locations/edit',
        params: { coordinates: `${location.lat.toFixed(6)},${location.lon.toFixed(6)}` },
      });
      return;
    }
    await (origin === 'device' ? selectDeviceLocation : saveAndSelectLocation)(services, location);
    goBack();
  });

  return (
    <StackScreen title={t('locations.title')} isScrollable={false}>
      <RecordGate collections={COLLECTIONS}>
        <LocationPicker
          selectedSavedId={active.savedLocationId}
          selectedDeviceLabel={active.source === 'device' ? active.location?.label : undefined}
          onSelect={activateLocation}
          onEdit={({ id }) => router.navigate({ pathname: '/locations/edit', params: { id } })}
        />
      </RecordGate>
    </StackScreen>
  );
}
