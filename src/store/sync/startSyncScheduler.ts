import { getRetryDelayMs } from '@/domain/sync/getRetryDelayMs';
import { isTransientCause } from '@/domain/sync/syncStatus';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type { Services } from '@/services/Services';

import { getEntitlementStore } from '../entitlementStore';
import { getRecordDatabase } from '../records/RecordDatabase';
import { getSyncEngine } from './SyncEngine';
import { getSyncStatusStore, refreshPendingCount } from './syncStatusStore';

/** Groups a burst of edits into one push, and keeps the first run out of the app's first render. */
const DEBOUNCE_MS = SECOND_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Syncs at the start, after an edit, on reconnect, on foreground and when the purchase changes. After a
 * transient failure it retries with backoff. Call it while sync is on; it returns the function that stops it.
 */
export function startSyncScheduler(services: Services): () => void {
  const statusStore = getSyncStatusStore(services);
  const run = () => void getSyncEngine(services).run().catch(services.logError);
  let failureCount = 0;
  let wasOnline = true;
  let runTimer = setTimeout(run, DEBOUNCE_MS);
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextRun(hasTransientFailure: boolean) {
    failureCount = hasTransientFailure ? failureCount + 1 : 0;
    clearTimeout(runTimer);
    runTimer = setTimeout(
      run,
      hasTransientFailure ? getRetryDelayMs(failureCount, Math.random()) : POLL_INTERVAL_MS,
    );
  }

  async function pushEdits() {
    const pendingCount = await refreshPendingCount(services);
    if (pendingCount > 0 && failureCount === 0) run();
  }

  const unsubscribeFunctions = [
    statusStore.subscribe((status, previous) => {
      if (previous.isRunning && !status.isRunning) scheduleNextRun(isTransientCause(status.pauseCause));
    }),
    getRecordDatabase(services).store.subscribe(() => {
      clearTimeout(editTimer);
      // A run reports a storage failure as its pause cause.
      editTimer = setTimeout(() => pushEdits().catch(run), DEBOUNCE_MS);
    }),
    getEntitlementStore(services).subscribe((state, previous) => {
      if (previous.isLoaded && state.value !== previous.value) run();
    }),
    services.connectivity.onChange((isOnline) => {
      if (isOnline && !wasOnline) run();
      wasOnline = isOnline;
    }),
    services.appState.onForeground(run),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(runTimer);
    clearTimeout(editTimer);
  };
}
