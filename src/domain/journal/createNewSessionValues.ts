import type { AssistantRequest } from '@/types/assistant';
import type { GearItem } from '@/types/gear';
import type { Photo } from '@/types/photo';
import type { Session } from '@/types/session';

import { createTimeValues, isSessionDate, type SessionValues } from './sessionForm';
import { getCoordinates, mergeIds } from './sessionLinks';
import { createBlankWeatherValues, type WeatherUnits } from './weatherForm';

const DEFAULT_GENRE = 'landscape';

export interface NewSessionContext {
  now: number;
  deviceTimeZone: string;
  units: WeatherUnits;
  sessions: readonly Session[];
  gearById: ReadonlyMap<string, GearItem>;
  /** The body and lens that the assistant uses. */
  assistantGearIds: readonly string[];
  photos: readonly Photo[];
  sheetIds: readonly string[];
  /** The request of a sheet in `sheetIds`. */
  request?: AssistantRequest;
}

/** Returns the dated photos in time order, then the others. A camera with an unset clock writes year 0. */
function sortByTime(photos: readonly Photo[]): Photo[] {
  const datedPhotos = photos.filter(hasValidTime);
  datedPhotos.sort((left, right) => Date.parse(`${left.takenAt}Z`) - Date.parse(`${right.takenAt}Z`));
  return [...datedPhotos, ...photos.filter((photo) => !hasValidTime(photo))];
}

function hasValidTime({ takenAt }: Photo): boolean {
  return takenAt !== null && isSessionDate(takenAt.slice(0, 10)) && !Number.isNaN(Date.parse(`${takenAt}Z`));
}

/** Returns the position of the earliest photo that has one. */
export function findPhotoCoordinates(photos: readonly Photo[]) {
  return sortByTime(photos)
    .map(getCoordinates)
    .find((coordinates) => coordinates !== null);
}

/** Returns the camera's date of the earliest photo. */
export function findPhotoDate(photos: readonly Photo[]): string | undefined {
  return sortByTime(photos).find(hasValidTime)?.takenAt?.slice(0, 10);
}

function findLatestSession(sessions: readonly Session[]): Session | undefined {
  return sessions.reduce<Session | undefined>(
    (latest, session) => (latest && latest.createdAt > session.createdAt ? latest : session),
    undefined,
  );
}

function chooseGearIds(context: NewSessionContext, latestSession: Session | undefined): string[] {
  const { photos, request, assistantGearIds, gearById } = context;
  const keepOwned = (ids: readonly (string | undefined)[]) =>
    ids.filter((id): id is string => id !== undefined && gearById.has(id));
  // Photos state their gear. Other gear would be a guess about an earlier day.
  if (photos.length > 0) return keepOwned(mergeIds(...photos.map(({ gearIds }) => gearIds)));
  const candidates = [[request?.bodyId, request?.lensId], latestSession?.gearIds ?? [], assistantGearIds];
  return candidates.map(keepOwned).find((ids) => ids.length > 0) ?? [];
}

/** Returns the editor's values for a session that starts now, or from the photos or the sheet of `context`. */
export function createNewSessionValues(context: NewSessionContext): SessionValues {
  const { now, deviceTimeZone, sessions, sheetIds, request } = context;
  const photos = sortByTime(context.photos);
  const latestSession = findLatestSession(sessions);
  const takenAt = photos.find(hasValidTime)?.takenAt;
  return {
    ...createTimeValues(now, deviceTimeZone),
    ...(takenAt && { date: takenAt.slice(0, 10), time: takenAt.slice(11, 16) }),
    isTimeAutomatic: !takenAt,
    title: '',
    isPlaceAutomatic: true,
    placeLabel: '',
    coordinates: null,
    genre: request?.subject ?? latestSession?.genre ?? DEFAULT_GENRE,
    gearIds: chooseGearIds(context, latestSession),
    photoIds: photos.map(({ id }) => id),
    sheetIds: [...sheetIds],
    notes: '',
    rating: null,
    weatherSource: 'forecast',
    typedWeather: createBlankWeatherValues(context.units),
  };
}
