import type { RecordVersion } from '@/types/collections';

import { compareVersions } from '../records/compareVersions';
import { MINUTE_MS } from '../time/durations';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface ServerVersion extends RecordVersion {
  /** `updatedAt` as pushed, or the time of arrival when `updatedAt` was in the future. */
  editedAt: number;
}

/**
 * Returns the version that the server keeps: `stored` itself when `incoming` does not win.
 *
 * The later `updatedAt` wins. While the stored `updatedAt` is in the future, it counts as `editedAt`: an
 * edit made after that wins, and its `updatedAt` is raised above the stored one so that every device accepts it.
 */
export function resolveConflict(
  incoming: RecordVersion,
  stored: ServerVersion | undefined,
  now: number,
): ServerVersion {
  const isInFuture = ({ updatedAt }: RecordVersion) => updatedAt > now + CLOCK_TOLERANCE_MS;
  const editedAt = isInFuture(incoming) ? now : incoming.updatedAt;
  if (!stored || compareVersions(incoming, stored) > 0) return { ...incoming, editedAt };
  if (!isInFuture(stored) || isInFuture(incoming) || editedAt <= stored.editedAt) return stored;

  const updatedAt = stored.updatedAt + 1;
  return { ...incoming, updatedAt, record: incoming.record && { ...incoming.record, updatedAt }, editedAt };
}
