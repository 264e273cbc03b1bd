import { translateMessage } from '@/i18n';

import { DAY_MS } from '../../time/durations';
import { describeSyncStatus } from '../describeSyncStatus';
import type { SyncStatus } from '../syncStatus';

const NOW = Date.parse('2027-08-06T18:23:00Z');
const IDLE_STATUS: SyncStatus = { isRunning: false, progress: null, pauseCause: null, pendingCount: 0 };
const CONTEXT = {
  isOnline: true,
  lastSyncedAt: NOW,
  now: NOW,
  timeFormat: { timeZone: 'Europe/Lisbon', uses24HourClock: true },
};

it('names the date of a sync before today', () => {
  const { detail } = describeSyncStatus(IDLE_STATUS, { ...CONTEXT, lastSyncedAt: NOW - DAY_MS });

  expect(translateMessage(detail)).toBe('Last synced on 5 Aug 2027 at 19:23');
});

it('is not up to date while a change is pending', () => {
  expect(describeSyncStatus({ ...IDLE_STATUS, pendingCount: 1 }, CONTEXT).state).toBe('syncing');
});

it('is not up to date before the first sync', () => {
  expect(describeSyncStatus(IDLE_STATUS, { ...CONTEXT, lastSyncedAt: null }).state).toBe('syncing');
});

it.each([
  ['push', 0, 1, 'Sending 1 change'],
  ['push', 1200, 10_000, 'Sent 1,200 of 10,000 changes'],
  ['pull', 1200, 10_000, 'Received 1,200 changes so far'],
] as const)('describes a %s at %i of %i as "%s"', (direction, completedCount, totalCount, expectedText) => {
  const status = { ...IDLE_STATUS, isRunning: true, progress: { direction, completedCount, totalCount } };

  expect(translateMessage(describeSyncStatus(status, CONTEXT).detail)).toBe(expectedText);
});

it.each([
  ['recordTooLarge', '256 KB'],
  ['quotaExceeded', '200,000 items'],
] as const)('states the limit behind %s', (pauseCause, expectedText) => {
  expect(translateMessage(describeSyncStatus({ ...IDLE_STATUS, pauseCause }, CONTEXT).detail)).toContain(
    expectedText,
  );
});
