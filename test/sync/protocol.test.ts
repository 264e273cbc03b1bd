import { MAX_BATCH_COUNT, MAX_DOCUMENT_COUNT, MAX_RECORD_BYTES } from '@/domain/sync/limits';

import { getUserReference } from '../../functions/src/documents';
import { countRecordDocuments, firestore } from './support/adminAccess';
import { closeConnections } from './support/closeConnections';
import { createUser, encodeGear } from './support/createUser';

afterAll(closeConnections);

function encodeGearList(count: number) {
  return Array.from({ length: count }, () => encodeGear({}));
}

describe('syncPush', () => {
  it('stores the valid records of a batch that has invalid ones', async () => {
    const user = await createUser();

    const { rejections } = await user.push([encodeGear({ model: '' }), 'text', encodeGear({ id: 'valid' })]);

    expect(rejections).toMatchObject([
      { index: 0, reason: 'invalidRecord', message: expect.stringContaining('model') },
      { index: 1, reason: 'invalidRecord' },
    ]);
    expect(await user.pullIds()).toEqual(['valid']);
  });

  it('rejects a record above the size limit', async () => {
    const user = await createUser();

    const { rejections } = await user.push([encodeGear({ notes: 'x'.repeat(MAX_RECORD_BYTES) })]);

    expect(rejections).toMatchObject([{ reason: 'recordTooLarge' }]);
  });

  it('refuses a batch above the count limit', async () => {
    const user = await createUser();

    await expect(user.push(encodeGearList(MAX_BATCH_COUNT + 1))).rejects.toMatchObject({
      code: 'invalidRequest',
      message: expect.stringContaining('at most 200, got 201'),
    });
  });

  it("rejects only the new records at the user's limit", async () => {
    const user = await createUser();
    await user.push([encodeGear({ id: 'existing', updatedAt: 1 })]);
    await getUserReference(firestore, user.uid).update({ documentCount: MAX_DOCUMENT_COUNT });

    const { rejections } = await user.push([encodeGear({ id: 'existing' }), encodeGear({ id: 'new' })]);

    expect(rejections).toMatchObject([{ index: 1, reason: 'quotaExceeded' }]);
  });

  it('changes nothing when it is repeated', async () => {
    const user = await createUser();
    const records = encodeGearList(3);
    await user.push(records);
    const expectedPage = await user.pull();

    await user.push(records);

    expect(await user.pull()).toEqual(expectedPage);
  });

  it('is refused for the epoch before a deletion', async () => {
    const user = await createUser();
    await user.deleteCloudData();

    await expect(user.push(encodeGearList(1))).rejects.toMatchObject({ code: 'epochChanged' });
  });
});

describe('syncPull', () => {
  it('returns a deletion as a tombstone', async () => {
    const user = await createUser();
    const tombstone = { collection: 'gear', id: 'sold', updatedAt: 2 };
    await user.push([encodeGear({ id: 'sold', updatedAt: 1 })]);
    await user.push([], [tombstone]);

    expect(await user.pull()).toMatchObject({ records: [], tombstones: [tombstone] });
  });

  it('returns each record once across pages', async () => {
    const user = await createUser();
    const records = encodeGearList(MAX_BATCH_COUNT + 5);
    await user.push(records.slice(0, 100));
    await user.push(records.slice(100));

    const firstPage = await user.pull();
    const secondPage = await user.pull(firstPage.nextSince);

    expect([...firstPage.records, ...secondPage.records]).toEqual(records);
    expect([firstPage.remainingCount, secondPage.remainingCount]).toEqual([5, 0]);
  });

  it('names the invalid parameter of a malformed request', async () => {
    const user = await createUser();

    await expect(user.pull(-1)).rejects.toMatchObject({
      code: 'invalidRequest',
      message: expect.stringContaining('data.since'),
    });
  });
});

describe('deleteCloudData', () => {
  it('removes more documents than one delete batch holds', async () => {
    const user = await createUser();
    for (let batchIndex = 0; batchIndex < 3; batchIndex += 1)
      await user.push(encodeGearList(MAX_BATCH_COUNT));

    await user.deleteCloudData();

    expect(await countRecordDocuments(user.uid)).toBe(0);
  });
});
