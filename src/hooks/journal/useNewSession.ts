import { useEffect, useMemo, useState } from 'react';

import { createNewSessionValues, findPhotoCoordinates } from '@/domain/journal/createNewSessionValues';
import { applyLocation, type SessionValues } from '@/domain/journal/sessionForm';
import type { WeatherUnits } from '@/domain/journal/weatherForm';
import { isNearby } from '@/domain/locations/distance';
import type { SessionEditorParams } from '@/store/sessionDraftStore';
import type { GeoLocation } from '@/types/location';
import type { Photo } from '@/types/photo';

import { useAssistantGear } from '../assistant/useAssistantGear';
import { useActiveLocation } from '../locations/useActiveLocation';
import { useDevicePosition } from '../locations/useDevicePosition';
import { useResolvedLocation } from '../locations/useResolvedLocation';
import { usePreference } from '../usePreferences';
import { useCollection, useRecord } from '../useRecords';
import { useServices } from '../useServices';
import { useLinkSources } from './useSessions';

export function useWeatherUnits(): WeatherUnits {
  return { temperatureUnit: usePreference('temperatureUnit'), distanceUnit: usePreference('distanceUnit') };
}

/**
 * Returns the position of `photos` when there are any. Otherwise it returns Home's location at once, and the exact
 * device position when that arrives. It never asks for the location permission.
 */
function useAutomaticLocation(photos: readonly Photo[]): GeoLocation | null {
  const { logError } = useServices();
  const { location: activeLocation, source } = useActiveLocation();
  const { permission, locate } = useDevicePosition();
  const [exactLocation, setExactLocation] = useState<GeoLocation | null>(null);
  const photoLocation = useResolvedLocation(useMemo(() => findPhotoCoordinates(photos) ?? null, [photos]));
  const hasPhotos = photos.length > 0;
  const usesDevicePosition = !hasPhotos && permission === 'granted';

  useEffect(() => {
    if (usesDevicePosition) locate().then(setExactLocation, logError);
  }, [locate, logError, usesDevicePosition]);

  return useMemo(() => {
    if (hasPhotos) return photoLocation;
    if (!exactLocation || !activeLocation) return exactLocation ?? activeLocation;
    // The user's own name for the spot says more than the nearest city.
    const keepsLabel = source === 'chosen' && isNearby(activeLocation, exactLocation);
    return keepsLabel ? { ...exactLocation, label: activeLocation.label } : exactLocation;
  }, [activeLocation, exactLocation, hasPhotos, photoLocation, source]);
}

/** Returns the values that a new session starts with, and the location that its place follows until edited. */
export function useNewSession(params: SessionEditorParams) {
  const { clock } = useServices();
  const { sheet, photos } = useLinkSources(params);
  const { body, lens } = useAssistantGear();
  const automaticLocation = useAutomaticLocation(photos);
  const context = {
    units: useWeatherUnits(),
    sessions: useCollection('sessions').items,
    gearById: useCollection('gear').byId,
    request: useRecord('requests', sheet?.requestId),
    assistantGearIds: [body, lens].flatMap((item) => item?.id ?? []),
    sheetIds: sheet ? [sheet.id] : [],
    photos,
  };
  const [initialValues] = useState((): SessionValues => {
    const values = createNewSessionValues({
      ...context,
      now: clock.now(),
      deviceTimeZone: clock.getTimeZone(),
    });
    return automaticLocation ? applyLocation(values, automaticLocation) : values;
  });
  return { initialValues, automaticLocation };
}
