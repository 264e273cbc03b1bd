import { createHash } from 'node:crypto';

import { signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { DAY_MS } from '@/domain/time/durations';

import { getEntitlementReference } from '../../functions/src/documents';
import {
  countRecordDocuments,
  createPurchaseToken,
  firestore,
  makeRecheckDue,
  setStoreStatus,
} from './support/adminAccess';
import { closeConnections } from './support/closeConnections';
import { connectInstallation } from './support/connectInstallation';
import { createUser, encodeGear } from './support/createUser';

afterAll(closeConnections);

describe('a caller', () => {
  it.each(['activateSync', 'syncPush', 'syncPull', 'deleteCloudData'])(
    'without an ID token is refused by %s',
    async (name) => {
      const callFunction = httpsCallable(connectInstallation().functions, name);

      await expect(callFunction({})).rejects.toMatchObject({ code: 'functions/unauthenticated' });
    },
  );

  it('without an entitlement cannot push', async () => {
    const { auth, client } = connectInstallation();
    const { user } = await signInAnonymously(auth);

    const push = client.push(user.uid, { syncEpoch: 0, since: 0, records: [encodeGear({})], tombstones: [] });

    await expect(push).rejects.toMatchObject({ code: 'notEntitled' });
  });

  it('with a forged purchase is refused', async () => {
    await expect(createUser('forged')).rejects.toMatchObject({ code: 'purchaseInvalid' });
  });

  it.each([
    ['pending', 'purchasePending'],
    ['revoked', 'purchaseRevoked'],
    ['unknown', 'storeUnreachable'],
  ] as const)('with a new purchase of status %s is refused with %s', async (status, code) => {
    const purchaseToken = createPurchaseToken();
    await setStoreStatus(purchaseToken, status);

    await expect(createUser(purchaseToken)).rejects.toMatchObject({ code });
  });
});

describe("a request that names another user's uid", () => {
  async function createTwoUsers() {
    const [owner, other] = await Promise.all([createUser(), createUser()]);
    await owner.push([encodeGear({ id: 'private' })]);
    const callAsOther = (name: string, fields: object) =>
      httpsCallable(
        other.installation.functions,
        name,
      )({ uid: owner.uid, syncEpoch: other.syncEpoch, since: 0, ...fields });
    return { owner, callAsOther };
  }

  it('pulls none of their records', async () => {
    const { callAsOther } = await createTwoUsers();

    expect((await callAsOther('syncPull', {})).data).toMatchObject({ records: [] });
  });

  it('changes none of their records', async () => {
    const { owner, callAsOther } = await createTwoUsers();

    await callAsOther('syncPush', {
      records: [],
      tombstones: [{ collection: 'gear', id: 'private', updatedAt: Date.now() + 1 }],
    });

    expect(await owner.pullIds()).toEqual(['private']);
  });

  it('deletes none of their records', async () => {
    const { owner, callAsOther } = await createTwoUsers();

    await callAsOther('deleteCloudData', {});

    expect(await owner.pullIds()).toEqual(['private']);
  });
});

describe('a purchase', () => {
  it('gives two installations that present it at once the same uid', async () => {
    const purchaseToken = createPurchaseToken();

    const [first, second] = await Promise.all([createUser(purchaseToken), createUser(purchaseToken)]);

    expect(second.uid).toBe(first.uid);
  });

  it('shares no data with another purchase from the same installation', async () => {
    const first = await createUser();
    await first.push([encodeGear({ id: 'private' })]);

    const second = await createUser(createPurchaseToken(), first.installation);

    expect(second.uid).not.toBe(first.uid);
    expect(await second.pullIds()).toEqual([]);
  });

  it('is stored only as a hash', async () => {
    const { purchaseToken, uid } = await createUser();

    const { docs } = await firestore.collection('purchases').where('uid', '==', uid).get();

    const expectedId = createHash('sha256').update(purchaseToken).digest('hex');
    expect(docs.map((document) => [document.id, document.data()])).toEqual([[expectedId, { uid }]]);
  });
});

describe('an entitlement', () => {
  it('is due for a recheck a week after its verification', async () => {
    const { uid } = await createUser();

    const entitlement = (await getEntitlementReference(firestore, uid).get()).data();

    expect(entitlement?.recheckAt).toBe(Number(entitlement?.verifiedAt) + 7 * DAY_MS);
  });

  it('allows no push while its recheck is due', async () => {
    const user = await createUser();
    await makeRecheckDue(user.uid);

    await expect(user.push([encodeGear({})])).rejects.toMatchObject({ code: 'recheckRequired' });
  });

  it('stays active when the store is unreachable at its recheck', async () => {
    const user = await createUser();
    await makeRecheckDue(user.uid);
    await setStoreStatus(user.purchaseToken, 'unknown');

    await user.installation.client.activate(user.purchaseToken);

    expect((await user.push([encodeGear({})])).rejections).toEqual([]);
  });
});

describe('after a refund', () => {
  async function createRefundedUser() {
    const user = await createUser();
    await user.push([encodeGear({ id: 'kept' })]);
    await setStoreStatus(user.purchaseToken, 'revoked');
    await expect(user.installation.client.activate(user.purchaseToken)).rejects.toMatchObject({
      code: 'purchaseRevoked',
    });
    return user;
  }

  it('a push is refused', async () => {
    const user = await createRefundedUser();

    await expect(user.push([encodeGear({})])).rejects.toMatchObject({ code: 'notEntitled' });
  });

  it('a pull works', async () => {
    const user = await createRefundedUser();

    expect(await user.pullIds()).toEqual(['kept']);
  });

  it('deleting the cloud copy works', async () => {
    const user = await createRefundedUser();

    await user.deleteCloudData();

    expect(await countRecordDocuments(user.uid)).toBe(0);
  });

  it('an unreachable store does not restore the entitlement', async () => {
    const { purchaseToken } = await createRefundedUser();
    await setStoreStatus(purchaseToken, 'unknown');

    await expect(createUser(purchaseToken)).rejects.toMatchObject({ code: 'purchaseRevoked' });
  });
});
