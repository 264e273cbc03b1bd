import type { Services } from '@/services/Services';

import { getSyncEngine } from './SyncEngine';

/** Call it before deleting all local data, so that a run in progress cannot bring records back. */
export function resetSync(services: Services): Promise<void> {
  return getSyncEngine(services).reset();
}
