import fc from 'fast-check';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createLocationFixture } from '../../../../test/fixtures/records';
import { discardStores } from '../../defineStore';
import { deleteRecords } from '../deleteRecords';
import { addRecord, loadRecords, updateRecord } from '../editRecords';

/** A null `label` deletes the record; any other adds or edits it. */
interface Operation {
  id: string;
  label: string | null;
}

const operationArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  label: fc.option(fc.string({ minLength: 1 })),
});

async function runOperation(
  services: FakeServices,
  { id, label }: Operation,
  exists: boolean,
): Promise<void> {
  if (label === null) await deleteRecords(services, [{ collection: 'locations', id }]);
  else if (exists) await updateRecord(services, 'locations', id, { label });
  else await addRecord(services, 'locations', createLocationFixture({ id, label }));
}

/** Fails write number `failingWriteIndex` only, and resolves to the labels that the user saw confirmed. */
async function runOperations(services: FakeServices, operations: Operation[], failingWriteIndex: number) {
  const confirmedLabels = new Map<string, string>();
  services.storage.remainingWriteCount = failingWriteIndex;
  for (const operation of operations) {
    const [{ status }] = await Promise.allSettled([
      runOperation(services, operation, confirmedLabels.has(operation.id)),
    ]);
    if (status === 'fulfilled' && operation.label === null) confirmedLabels.delete(operation.id);
    if (status === 'fulfilled' && operation.label !== null)
      confirmedLabels.set(operation.id, operation.label);
    if (services.storage.remainingWriteCount === 0 && status === 'rejected')
      services.storage.remainingWriteCount = Infinity;
  }
  return confirmedLabels;
}

async function loadLabels(services: FakeServices): Promise<Map<string, string>> {
  return new Map((await loadRecords(services, 'locations')).map(({ id, label }) => [id, label]));
}

it.each([
  ['in the running app', () => {}],
  ['after a restart', discardStores],
])('holds exactly the confirmed changes %s when the n-th write fails', async (_, restartApp) => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 8, maxLength: 16 }),
      fc.nat(7),
      async (operations, failingWriteIndex) => {
        const services = createFakeServices();
        const confirmedLabels = await runOperations(services, operations, failingWriteIndex);
        restartApp(services);
        expect(await loadLabels(services)).toEqual(confirmedLabels);
      },
    ),
  );
});
