import { encodeVersion } from '@/domain/sync/versionEncoding';
import type { GearItem } from '@/types/gear';

import { createGearFixture } from '../../fixtures/records';
import { createPurchaseToken } from './adminAccess';
import { connectInstallation } from './connectInstallation';

export function encodeGear(overrides: Partial<GearItem>) {
  const record = createGearFixture({ updatedAt: Date.now(), ...overrides });
  return encodeVersion({ collection: 'gear', id: record.id, updatedAt: record.updatedAt, record });
}

/** Activates `purchaseToken` on `installation`, and returns direct calls to the functions as that user. */
export async function createUser(
  purchaseToken = createPurchaseToken(),
  installation = connectInstallation(),
) {
  const { client } = installation;
  const { uid, syncEpoch } = await client.activate(purchaseToken);
  const pull = (since = 0) => client.pull(uid, { syncEpoch, since });
  return {
    installation,
    purchaseToken,
    uid,
    syncEpoch,
    pull,
    pullIds: async () => (await pull()).records.map(({ id }) => id),
    push: (records: unknown[], tombstones: unknown[] = []) =>
      client.push(uid, { syncEpoch, since: 0, records, tombstones }),
    deleteCloudData: () => client.deleteCloudData(uid),
  };
}
