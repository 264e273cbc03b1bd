import type { RecordVersion } from '@/types/collections';

import { planPush } from '../planPush';
import { createGearVersion } from './createGearVersion';

const STORED_VERSION = createGearVersion('tripod', 100);

function createPlan(since: number, ...versions: RecordVersion[]) {
  const push = { since, items: versions.map((version, index) => ({ index, version })), rejections: [] };
  const storedVersions = new Map([['gear:tripod', { ...STORED_VERSION, editedAt: 100 }]]);
  return planPush(push, storedVersions, { revision: 7, documentCount: 1 }, 1000);
}

it("moves a current device's cursor past its own writes", () => {
  expect(createPlan(7, createGearVersion('bag', 200)).response.nextSince).toBe(8);
});

it('keeps the cursor of a device that has changes to pull', () => {
  expect(createPlan(6, createGearVersion('bag', 200)).response.nextSince).toBe(6);
});

it('delivers the winner again to a device whose version lost', () => {
  const { writes, response } = createPlan(7, createGearVersion('tripod', 50));

  expect(writes).toMatchObject([{ ...STORED_VERSION, revision: 8 }]);
  expect(response.nextSince).toBe(7);
});

it('writes the winner once when a batch names a record twice', () => {
  const { writes, counters } = createPlan(7, createGearVersion('bag', 300), createGearVersion('bag', 200));

  expect(writes).toMatchObject([{ id: 'bag', updatedAt: 300 }]);
  expect(counters.documentCount).toBe(2);
});
