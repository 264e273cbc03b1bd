import { COLLECTION_NAMES } from '@/types/collections';

import type { RecordState } from '../records/RecordDatabase';

/** Counts the stored values of the loaded collections that failed validation. */
export function countUnreadableRecords(state: RecordState): number {
  return COLLECTION_NAMES.reduce((count, collection) => count + state[collection].unreadableCount, 0);
}
