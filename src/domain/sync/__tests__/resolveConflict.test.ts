import fc from 'fast-check';

import type { RecordVersion } from '@/types/collections';

import { DAY_MS } from '../../time/durations';
import { resolveConflict, type ServerVersion } from '../resolveConflict';
import { createGearVersion } from './createGearVersion';

const NOW = Date.parse('2027-08-06T12:00:00Z');

function resolveInOrder(versions: RecordVersion[]) {
  return versions.reduce<ServerVersion | undefined>(
    (stored, version) => resolveConflict(version, stored, NOW),
    undefined,
  );
}

function createVersionsArbitrary(offsetsMs: number[]) {
  const versionArbitrary = fc
    .tuple(fc.constantFrom(...offsetsMs), fc.constantFrom('a', 'b', null))
    .map(([offsetMs, notes]) => createGearVersion('tripod', NOW + offsetMs, notes));
  return fc.array(versionArbitrary, { minLength: 1, maxLength: 6 });
}

it('picks the same winner in either order of arrival', () => {
  fc.assert(
    fc.property(createVersionsArbitrary([-DAY_MS, -1, 0, 1]), (versions) => {
      expect(resolveInOrder([...versions].reverse())).toEqual(resolveInOrder(versions));
    }),
  );
});

it('changes nothing when any earlier push is repeated', () => {
  fc.assert(
    fc.property(createVersionsArbitrary([-1, 0, 1, 2]), (versions) => {
      const afterFutureVersion = [createGearVersion('tripod', NOW + DAY_MS), ...versions];
      expect(resolveInOrder([...afterFutureVersion, ...afterFutureVersion])).toEqual(
        resolveInOrder(afterFutureVersion),
      );
    }),
  );
});

describe('against a version whose updatedAt is in the future', () => {
  const futureVersion = createGearVersion('tripod', NOW + DAY_MS, 'future');

  it('an edit made after its arrival wins with a raised updatedAt', () => {
    const winner = resolveInOrder([futureVersion, createGearVersion('tripod', NOW + 1, 'later')]);

    expect(winner).toMatchObject(createGearVersion('tripod', NOW + DAY_MS + 1, 'later'));
  });

  it('a deletion made after its arrival wins', () => {
    expect(resolveInOrder([futureVersion, createGearVersion('tripod', NOW + 1, null)])?.record).toBeNull();
  });

  it('an edit made before its arrival loses', () => {
    expect(resolveInOrder([futureVersion, createGearVersion('tripod', NOW - 1, 'earlier')])).toMatchObject(
      futureVersion,
    );
  });
});
