import type { RecordVersion } from '@/types/collections';

import { createGearFixture } from '../../../../test/fixtures/records';

/** `notes` null gives a tombstone. */
export function createGearVersion(id: string, updatedAt: number, notes: string | null = ''): RecordVersion {
  const record = notes === null ? null : createGearFixture({ id, createdAt: 0, updatedAt, notes });
  return { collection: 'gear', id, updatedAt, record };
}
