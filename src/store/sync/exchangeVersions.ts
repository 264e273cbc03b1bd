import { hasSyncErrorCode, type SyncErrorCode } from '@/domain/sync/SyncError';
import type { PauseCause } from '@/domain/sync/syncStatus';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/SyncBackend';

import { loadEntitlement } from '../entitlementStore';
import { activateAccount, loadActiveAccount } from './activateAccount';
import { pullRemoteVersions } from './pullRemoteVersions';
import { pushPendingVersions } from './pushPendingVersions';
import type { SyncAccount } from './syncSettingsStore';

/** Presenting the purchase token again can resolve these. */
const REACTIVATION_CODES: SyncErrorCode[] = ['signedOut', 'notEntitled', 'recheckRequired'];

/** These refuse a push but leave a pull possible. */
const PURCHASE_CODES: SyncErrorCode[] = [
  'notEntitled',
  'purchaseInvalid',
  'purchasePending',
  'purchaseRevoked',
  'storeNotConfigured',
];

/** Pushes, then pulls. Resolves to the reason why changes are still pending, or to null. */
export async function exchangeVersions(services: Services, client: SyncClient): Promise<PauseCause | null> {
  async function transfer<Result>(
    step: (services: Services, client: SyncClient, account: SyncAccount) => Promise<Result>,
    account: SyncAccount,
  ): Promise<Result> {
    try {
      return await step(services, client, account);
    } catch (error) {
      if (!hasSyncErrorCode(error, REACTIVATION_CODES)) throw error;
      return step(services, client, await activateAccount(services, client));
    }
  }

  async function pushIfEntitled(account: SyncAccount): Promise<PauseCause | null> {
    if (!(await loadEntitlement(services)).pro) return 'notEntitled';
    try {
      return await transfer(pushPendingVersions, account);
    } catch (error) {
      if (!hasSyncErrorCode(error, PURCHASE_CODES)) throw error;
      return error.code;
    }
  }

  const pauseCause = await pushIfEntitled(await loadActiveAccount(services, client));
  await transfer(pullRemoteVersions, await loadActiveAccount(services, client));
  return pauseCause;
}
