import type { Rejection } from '@/types/sync';

import type { SyncErrorCode } from './SyncError';

/** `deviceError`: reading or writing local storage failed. */
export type PauseCause = SyncErrorCode | Rejection['reason'] | 'deviceError';

export interface SyncProgress {
  direction: 'push' | 'pull';
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  isRunning: boolean;
  /** Null until the run knows how much there is to transfer. */
  progress: SyncProgress | null;
  /** Why the last run did not finish; null when it did. */
  pauseCause: PauseCause | null;
  pendingCount: number;
}

/** Whether a retry can succeed without any action by the user. */
export function isTransientCause(cause: PauseCause | null): boolean {
  return cause === 'unreachable' || cause === 'storeUnreachable' || cause === 'deviceError';
}
