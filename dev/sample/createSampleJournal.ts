import { computeEv100 } from '@/domain/exposure/computeEv100';
import { DAY_MS } from '@/domain/time/durations';

import { createPhotoFixture, createSessionFixture } from '../../test/fixtures/records';

const NIKON_ZOOM = {
  gearIds: ['z-6ii', 'z-24-70'],
  exifMake: 'NIKON CORPORATION',
  exifModel: 'NIKON Z 6_2',
  exifLens: 'NIKKOR Z 24-70mm f/2.8 S',
};
const FUJIFILM_PRIME = { gearIds: ['x-t5', 'xf-56'], focalMm: 56, focal35Mm: 84, aperture: 2 };
const FUJIFILM_TELE = {
  gearIds: ['x-t5', 'xf-100-400'],
  exifLens: 'XF100-400mmF4.5-5.6 R LM OIS WR',
  focalMm: 400,
  focal35Mm: 600,
  aperture: 5.6,
};

const SESSION_TEMPLATES = [
  {
    title: 'Cliffs at last light',
    label: 'Cabo da Roca',
    genre: 'landscape',
    photo: { ...NIKON_ZOOM, focalMm: 24, focal35Mm: 24, aperture: 11 },
  },
  {
    title: 'Blue hour from the castle',
    label: 'Lisbon',
    genre: 'architecture',
    photo: { ...NIKON_ZOOM, focalMm: 35, focal35Mm: 35, aperture: 8 },
  },
  {
    title: 'Fog in the hills',
    label: 'Sintra',
    genre: 'landscape',
    photo: { ...NIKON_ZOOM, focalMm: 70, focal35Mm: 70, aperture: 8 },
  },
  { title: 'Flamingos on the estuary', label: 'Alcochete', genre: 'wildlife', photo: FUJIFILM_TELE },
  { title: 'Portraits in the old town', label: 'Lisbon', genre: 'portrait', photo: FUJIFILM_PRIME },
] as const;
const ISO_CYCLE = [100, 100, 200, 100, 400, 800, 100, 200, 1600, 400, 3200];
const RATING_CYCLE = [5, 4, 3, 3, 2, 4, undefined];

function getCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

interface SampleJournalOptions {
  now: number;
  sessionCount: number;
  photosPerSession: number;
  dayCount: number;
  /** Returns the `MediaStore` key of a photo, or null for a photo without a file. */
  getMediaKey(photoIndex: number): string | null;
}

/** Returns sessions `session-0`… and photos `photo-0`…, spread over the `dayCount` days before `now`. */
export function createSampleJournal({
  now,
  sessionCount,
  photosPerSession,
  dayCount,
  getMediaKey,
}: SampleJournalOptions) {
  const entries = Array.from({ length: sessionCount }, (_, sessionIndex) => {
    const { title, label, genre, photo } = getCyclic(SESSION_TEMPLATES, sessionIndex);
    const ageDays = 4 + Math.round(dayCount * (sessionIndex / sessionCount) ** 1.4);
    const startAt = now - ageDays * DAY_MS;
    const photos = Array.from({ length: photosPerSession }, (_photo, indexInSession) => {
      const photoIndex = sessionIndex * photosPerSession + indexInSession;
      const exposure = { shutterS: 1 / 250, aperture: photo.aperture, iso: getCyclic(ISO_CYCLE, photoIndex) };
      const mediaKey = getMediaKey(photoIndex);
      return createPhotoFixture({
        ...photo,
        ...exposure,
        id: `photo-${photoIndex}`,
        uri: mediaKey,
        thumbnailKey: mediaKey,
        takenAt: new Date(startAt + indexInSession * 60_000).toISOString().slice(0, 19),
        ev100: computeEv100(exposure),
        rating: getCyclic(RATING_CYCLE, photoIndex),
      });
    });
    const session = createSessionFixture({
      id: `session-${sessionIndex}`,
      title,
      genre,
      startAt,
      place: { label, lat: 38.78, lon: -9.39 },
      gearIds: photo.gearIds,
      weather: {
        time: startAt,
        tempC: 21,
        cloudCoverPct: 25,
        precipProbPct: 0,
        windKmh: 14,
        visibilityKm: 24,
        code: 1,
      },
      rating: getCyclic(RATING_CYCLE, sessionIndex),
      photoIds: photos.map(({ id }) => id),
    });
    return { session, photos };
  });
  return { sessions: entries.map(({ session }) => session), photos: entries.flatMap(({ photos }) => photos) };
}
