import { updateCrc32 } from '@/domain/backup/zip/updateCrc32';
import { SyncError } from '@/domain/sync/SyncError';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/SyncBackend';

import { loadEntitlement } from '../entitlementStore';
import { SyncAbortedError } from './createAbortableClient';
import {
  DEFAULT_SYNC_SETTINGS,
  getSyncScope,
  loadSyncSettings,
  updateSyncSettings,
  type SyncAccount,
  type SyncSettings,
} from './syncSettingsStore';

function computeTokenChecksum(purchaseToken: string): number {
  return updateCrc32(0, new TextEncoder().encode(purchaseToken));
}

function getActivationChanges(
  { mode, account }: SyncSettings,
  activated: SyncAccount,
): Partial<SyncSettings> {
  if (mode === 'off') return {};
  if (account && getSyncScope(account) === getSyncScope(activated)) {
    return { mode: 'on', account: { ...activated, since: account.since } };
  }
  if (mode === 'activating') return { mode: 'on', account: activated, lastSyncedAt: null };
  // Uploading to another buyer's data, or to data that the user deleted, needs the user's consent.
  if (account?.uid === activated.uid) return { mode: 'off', stopReason: 'cloudDeleted' };
  return { ...DEFAULT_SYNC_SETTINGS, stopReason: 'purchaseChanged' };
}

export async function loadPurchaseToken(services: Services): Promise<string> {
  const { pro, purchaseToken } = await loadEntitlement(services);
  if (!pro || purchaseToken === null)
    throw new SyncError('notEntitled', 'This device has no active purchase');
  return purchaseToken;
}

/** Presents the purchase to the server. Rejects with `SyncAbortedError` when sync is off afterwards. */
export async function activateAccount(services: Services, client: SyncClient): Promise<SyncAccount> {
  const purchaseToken = await loadPurchaseToken(services);
  const { uid, syncEpoch } = await client.activate(purchaseToken);
  const activated = { uid, syncEpoch, since: 0, tokenChecksum: computeTokenChecksum(purchaseToken) };
  await updateSyncSettings(services, (settings) => getActivationChanges(settings, activated));

  const { mode, account } = await loadSyncSettings(services);
  if (mode !== 'on' || !account) throw new SyncAbortedError();
  return account;
}

/** Resolves to the stored account, activating first when sync was just turned on or the purchase token changed. */
export async function loadActiveAccount(services: Services, client: SyncClient): Promise<SyncAccount> {
  const { mode, account } = await loadSyncSettings(services);
  const { pro, purchaseToken } = await loadEntitlement(services);
  const hasNewToken =
    pro && purchaseToken !== null && computeTokenChecksum(purchaseToken) !== account?.tokenChecksum;
  return mode === 'on' && account && !hasNewToken ? account : activateAccount(services, client);
}
