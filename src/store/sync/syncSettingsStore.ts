import { z } from 'zod/v3';

import type { Services } from '@/services/Services';

import { createPersistedStore } from '../createPersistedStore';
import { defineStore } from '../defineStore';

const accountSchema = z.object({
  uid: z.string(),
  syncEpoch: z.number(),
  /** The last server revision that this device has stored. */
  since: z.number(),
  /** Detects a changed purchase token without keeping the token outside secure storage. */
  tokenChecksum: z.number(),
});

const syncSettingsSchema = z.object({
  /** `activating`: turned on by the user and not yet verified. Only this mode can adopt another uid or epoch. */
  mode: z.enum(['off', 'activating', 'on']),
  account: accountSchema.nullable(),
  lastSyncedAt: z.number().nullable(),
  /** Why sync was turned off other than by its switch. */
  stopReason: z.enum(['cloudDeleted', 'purchaseChanged']).nullable(),
});

export type SyncAccount = z.infer<typeof accountSchema>;
export type SyncSettings = z.infer<typeof syncSettingsSchema>;

export const DEFAULT_SYNC_SETTINGS: SyncSettings = {
  mode: 'off',
  account: null,
  lastSyncedAt: null,
  stopReason: null,
};

export const getSyncSettingsStore = defineStore(({ storage }) =>
  createPersistedStore({ storage, key: 'sync', schema: syncSettingsSchema, defaults: DEFAULT_SYNC_SETTINGS }),
);

export async function loadSyncSettings(services: Services): Promise<SyncSettings> {
  const store = getSyncSettingsStore(services);
  await store.getState().load();
  return store.getState().value;
}

export function updateSyncSettings(
  services: Services,
  changes: Partial<SyncSettings> | ((settings: SyncSettings) => Partial<SyncSettings>),
): Promise<void> {
  return getSyncSettingsStore(services).getState().update(changes);
}

/** Stores `since`, unless it is unchanged, and resolves to the updated account. */
export async function saveCursor(
  services: Services,
  account: SyncAccount,
  since: number,
): Promise<SyncAccount> {
  if (since === account.since) return account;
  await updateSyncSettings(services, { account: { ...account, since } });
  return { ...account, since };
}

/** A record is pending until it is marked with this scope, so a new uid or epoch uploads everything. */
export function getSyncScope(account: SyncAccount | null): string {
  return account ? `${account.uid}:${account.syncEpoch}` : '';
}
