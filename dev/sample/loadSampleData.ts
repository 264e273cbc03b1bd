import { createLocationFixture, createSheetFixture } from '../../test/fixtures/records';
import type { DevEnvironment } from '../DevEnvironment';
import { seedRecords } from '../seedRecords';
import { createSampleGear } from './createSampleGear';
import { createSampleJournal } from './createSampleJournal';
import { drawLandscape } from './drawLandscape';

const SAMPLE_SIZES = {
  /** Fills the free tier's lens, body, session and sheet limits. */
  small: { sessionCount: 3, photosPerSession: 4, dayCount: 40 },
  typical: { sessionCount: 36, photosPerSession: 4, dayCount: 340 },
  large: { sessionCount: 2000, photosPerSession: 5, dayCount: 3000 },
};
/** Later photos have no file, as after a sync. */
const MAX_IMAGE_COUNT = 144;

export type SampleSize = keyof typeof SAMPLE_SIZES;

export async function loadSampleData(
  { services, createImageUri }: DevEnvironment,
  size: SampleSize,
): Promise<void> {
  const { sessionCount, photosPerSession } = SAMPLE_SIZES[size];
  const mediaKeys: string[] = [];
  for (let index = 0; index < Math.min(sessionCount * photosPerSession, MAX_IMAGE_COUNT); index += 1) {
    const variant = Math.floor(index / photosPerSession) + 7 * (index % photosPerSession);
    mediaKeys.push(await services.mediaStore.put(createImageUri(drawLandscape(variant))));
  }

  await seedRecords(services, {
    ...createSampleGear(),
    ...createSampleJournal({
      ...SAMPLE_SIZES[size],
      now: services.clock.now(),
      getMediaKey: (photoIndex) => mediaKeys[photoIndex] ?? null,
    }),
    sheets: [
      createSheetFixture({ id: 'harbour' }),
      createSheetFixture({
        id: 'terns',
        name: 'Terns in flight',
        shutterS: 1 / 2000,
        aperture: 5.6,
        iso: 640,
        afMode: 'continuous',
      }),
    ],
    locations: [
      createLocationFixture({ id: 'lisbon' }),
      createLocationFixture({
        id: 'tromso',
        label: 'Tromsø',
        lat: 69.65,
        lon: 18.96,
        timeZone: 'Europe/Oslo',
      }),
    ],
  });
}
