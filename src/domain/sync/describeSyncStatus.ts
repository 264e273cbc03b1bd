import type { Message } from '@/i18n/types';

import { formatDate } from '../time/formatDate';
import { formatTime, type TimeFormat } from '../time/formatTime';
import { getLocalDate } from '../time/timeZone';
import { MAX_DOCUMENT_COUNT, MAX_RECORD_BYTES } from './limits';
import type { PauseCause, SyncProgress, SyncStatus } from './syncStatus';

type SyncSummary =
  | { state: 'upToDate'; detail: Message }
  | { state: 'syncing'; detail: Message; fraction?: number }
  | { state: 'paused'; detail: Message; queue: Message; action: 'tryAgain' | 'openPro' | null };

interface SyncContext {
  isOnline: boolean;
  lastSyncedAt: number | null;
  now: number;
  timeFormat: TimeFormat;
}

function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

function describeCause(cause: PauseCause): Message {
  switch (cause) {
    case 'recordTooLarge':
      return { key: 'sync.paused.recordTooLarge', params: { kilobytes: MAX_RECORD_BYTES / 1024 } };
    case 'quotaExceeded':
      return { key: 'sync.paused.quotaExceeded', params: { limit: formatCount(MAX_DOCUMENT_COUNT) } };
    case 'invalidRequest':
      return { key: 'sync.paused.updateRequired' };
    // The engine resolves these itself, so they remain only when the service is inconsistent.
    case 'signedOut':
    case 'recheckRequired':
    case 'epochChanged':
      return { key: 'sync.paused.unreachable' };
    default:
      return { key: `sync.paused.${cause}` };
  }
}

function describeQueue(count: number): Message {
  if (count === 0) return { key: 'sync.paused.nothingQueued' };
  return { key: 'sync.paused.queued', params: { count, total: formatCount(count) } };
}

function describeProgress(progress: SyncProgress | null): SyncSummary {
  if (!progress) return { state: 'syncing', detail: { key: 'sync.syncing.checking' } };
  const { direction, completedCount, totalCount } = progress;
  const params = {
    count: totalCount,
    completed: formatCount(completedCount),
    total: formatCount(totalCount),
  };
  if (completedCount === 0) return { state: 'syncing', detail: { key: 'sync.syncing.sending', params } };
  // A pull's totalCount is an upper bound, so its text omits it.
  const key = direction === 'push' ? 'sync.syncing.sent' : 'sync.syncing.received';
  return { state: 'syncing', detail: { key, params }, fraction: completedCount / totalCount };
}

function describeLastSync(lastSyncedAt: number, { now, timeFormat }: SyncContext): Message {
  const date = getLocalDate(lastSyncedAt, timeFormat.timeZone);
  const time = formatTime(lastSyncedAt, timeFormat);
  if (date === getLocalDate(now, timeFormat.timeZone))
    return { key: 'sync.upToDate.today', params: { time } };
  return { key: 'sync.upToDate.earlier', params: { date: formatDate(date), time } };
}

/** Describes the state of sync while it is turned on. */
export function describeSyncStatus(status: SyncStatus, context: SyncContext): SyncSummary {
  const { isRunning, progress, pauseCause, pendingCount } = status;
  const queue = describeQueue(pendingCount);
  if (!context.isOnline && !progress) {
    return { state: 'paused', detail: { key: 'sync.paused.offline' }, queue, action: null };
  }
  if (isRunning) return describeProgress(progress);
  if (pauseCause) {
    const action = pauseCause === 'notEntitled' ? 'openPro' : 'tryAgain';
    return { state: 'paused', detail: describeCause(pauseCause), queue, action };
  }
  if (context.lastSyncedAt === null || pendingCount > 0) return describeProgress(null);
  return { state: 'upToDate', detail: describeLastSync(context.lastSyncedAt, context) };
}
