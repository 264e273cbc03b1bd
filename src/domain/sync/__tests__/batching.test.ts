import fc from 'fast-check';

import { createPullPage } from '../createPullPage';
import { createPushBatches } from '../createPushBatches';
import { MAX_BATCH_COUNT, MAX_RECORD_BYTES } from '../limits';
import { validatePush } from '../validatePush';
import { encodeVersion, partitionVersions } from '../versionEncoding';
import { createGearVersion } from './createGearVersion';

const LARGE_NOTES = 'x'.repeat(MAX_RECORD_BYTES - 1000);

function createLargeVersions(count: number) {
  return Array.from({ length: count }, (_, index) => createGearVersion(`gear-${index}`, 1, LARGE_NOTES));
}

it('puts every version into a batch that the server accepts, at its own index', () => {
  const notesArbitrary = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom('', null) },
    { weight: 1, arbitrary: fc.constant(LARGE_NOTES) },
  );
  fc.assert(
    fc.property(fc.array(notesArbitrary, { maxLength: MAX_BATCH_COUNT * 3, size: 'max' }), (notesList) => {
      const batches = [
        ...createPushBatches(notesList.map((notes, index) => createGearVersion(`gear-${index}`, 1, notes))),
      ];

      for (const { versions, encodedVersions } of batches) {
        const { items } = validatePush({ syncEpoch: 0, since: 0, ...partitionVersions(encodedVersions) });
        expect(items.map(({ index, version }) => [index, version.id])).toEqual(
          versions.map(({ id }, index) => [index, id]),
        );
      }
      expect(new Set(batches.flatMap(({ versions }) => versions)).size).toBe(notesList.length);
    }),
    { numRuns: 10 },
  );
});

it('measures a record in UTF-8 bytes', () => {
  const version = createGearVersion('tripod', 1, '山'.repeat(MAX_RECORD_BYTES / 2));

  expect([...createPushBatches([version])]).toEqual([
    { versions: [], encodedVersions: [], oversizedCount: 1 },
  ]);
});

it('refuses a push above the byte limit', () => {
  const records = createLargeVersions(5).map(encodeVersion);

  expect(() => validatePush({ syncEpoch: 0, since: 0, records, tombstones: [] })).toThrow(
    'at most 1048576 bytes',
  );
});

it('ends a pulled page at the byte limit', () => {
  const changes = createLargeVersions(6).map((version, index) => ({
    revision: index + 1,
    version: encodeVersion(version),
  }));

  const { records, nextSince, remainingCount } = createPullPage(changes, 6);

  expect([records.length, nextSince, remainingCount]).toEqual([4, 4, 2]);
});
