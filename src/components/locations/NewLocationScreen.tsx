import { parseCoordinates } from '@/domain/locations/parseCoordinates';
import { useResolvedLocation } from '@/hooks/locations/useResolvedLocation';
import { t } from '@/i18n';

import { LoadingState } from '../ui/LoadingState';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { StackScreen } from '../ui/Screen';
import { LocationEditor } from './LocationEditor';

/** The editor of a new location at `coordinatesText`, with a suggested name and time zone. */
export function NewLocationScreen({ coordinatesText }: { coordinatesText: string }) {
  const parsed = parseCoordinates(coordinatesText);
  const location = useResolvedLocation('coordinates' in parsed ? parsed.coordinates : null);
  if ('error' in parsed) return <NotFoundScreen />;
  if (location) return <LocationEditor location={location} />;
  return (
    <StackScreen dismissal="close" title={t('locations.editor.addTitle')}>
      <LoadingState />
    </StackScreen>
  );
}
