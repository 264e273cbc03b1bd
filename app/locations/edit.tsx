import { useLocalSearchParams } from 'expo-router';

import { LocationEditor } from '@/components/locations/LocationEditor';
import { NewLocationScreen } from '@/components/locations/NewLocationScreen';
import { RecordRoute } from '@/components/ui/RecordRoute';
import { toGeoLocation } from '@/domain/locations/toGeoLocation';

export default function EditLocationRoute() {
  const { id, coordinates } = useLocalSearchParams<{ id?: string; coordinates?: string }>();
  if (id === undefined) return <NewLocationScreen coordinatesText={String(coordinates)} />;
  return (
    <RecordRoute collection="locations" id={id}>
      {(location) => <LocationEditor key={id} location={toGeoLocation(location)} savedId={id} />}
    </RecordRoute>
  );
}
