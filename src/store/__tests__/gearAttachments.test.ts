import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { MemoryFile } from '../../../dev/fakes/MemoryFile';
import { seedRecords } from '../../../dev/seedRecords';
import { createGearFixture } from '../../../test/fixtures/records';
import { attachImages, detachImage } from '../gearAttachments';
import { loadRecords, updateRecord } from '../records/editRecords';

const RECEIPT_KEY = 'receipt.jpg';
const item = createGearFixture({ receipts: [RECEIPT_KEY] });

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  services.mediaStore.urisByKey.set(RECEIPT_KEY, 'memory://receipt');
  await seedRecords(services, { gear: [item] });
});

it('removes the temporary resized file after storing an attachment', async () => {
  const uri = 'memory://resized';
  services.documents.temporaryFiles.set(uri, new MemoryFile('image'));

  await attachImages(services, item.id, [{ field: 'photos', uri }]);

  expect(services.documents.temporaryFiles.size).toBe(0);
});

describe('when a later version of the item contains the detached key', () => {
  async function detachAndReceiveLaterVersion() {
    const deletion = await detachImage(services, item.id, 'receipts', RECEIPT_KEY);
    await updateRecord(services, 'gear', item.id, { receipts: [RECEIPT_KEY] });
    return deletion;
  }

  it('keeps the file on finalize', async () => {
    await (await detachAndReceiveLaterVersion()).finalize();
    expect(await services.mediaStore.get(RECEIPT_KEY)).not.toBeNull();
  });

  it('does not duplicate the key on undo', async () => {
    await (await detachAndReceiveLaterVersion()).undo();
    expect(await loadRecords(services, 'gear')).toMatchObject([{ receipts: [RECEIPT_KEY] }]);
  });
});
