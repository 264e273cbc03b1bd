import { MAX_BATCH_COUNT } from '@/domain/sync/limits';
import { DAY_MS, SECOND_MS } from '@/domain/time/durations';

import { createPurchaseToken } from './support/adminAccess';
import { closeConnections } from './support/closeConnections';
import {
  createSyncedDevice,
  dropRequest,
  dropResponse,
  syncInOrder,
  type Interceptor,
  type TestDevice,
} from './support/TestDevice';

let first: TestDevice;
let second: TestDevice;

beforeEach(async () => {
  const purchaseToken = createPurchaseToken();
  first = await createSyncedDevice(purchaseToken);
  await first.addGear('tripod', 'original');
  await first.sync();
  second = await createSyncedDevice(purchaseToken);
});

afterAll(closeConnections);

async function expectConvergence(expectedNotesById: Record<string, unknown>) {
  await syncInOrder(first, second, first);
  expect(await first.getNotesById()).toEqual(expectedNotesById);
  expect(await second.getGearById()).toEqual(await first.getGearById());
  expect([first.status, second.status]).toMatchObject(Array(2).fill({ pauseCause: null, pendingCount: 0 }));
}

/** Runs `action` once, after the server answered a request named `requestName` and before the engine sees it. */
function runDuringRequest(requestName: string, action: () => Promise<unknown>): Interceptor {
  let hasRun = false;
  return async (name, send) => {
    const response = await send();
    if (name === requestName && !hasRun) {
      hasRun = true;
      await action();
    }
    return response;
  };
}

/** Restarts `device` after the server answered its second request, whose response is never processed. */
function restartDuringSecondRequest(device: TestDevice): Promise<void> {
  let requestCount = 0;
  return new Promise((resolve) => {
    void device.sync(async (_, send) => {
      const response = await send();
      requestCount += 1;
      return requestCount < 2 ? response : new Promise(() => resolve(device.restart()));
    });
  });
}

async function addManyRecords(device: TestDevice) {
  for (let index = 0; index < MAX_BATCH_COUNT * 2 + 1; index += 1) await device.addGear(`filter-${index}`);
  return device.getNotesById();
}

it('merges records added offline', async () => {
  await first.addGear('bag', 'first');
  await second.addGear('flash', 'second');
  await Promise.all([first.sync(dropRequest), second.sync(dropRequest)]);

  await expectConvergence({ tripod: 'original', bag: 'first', flash: 'second' });
});

it('keeps the later edit when the earlier one arrives last', async () => {
  await second.editGear('tripod', 'earlier');
  first.clock.advance(SECOND_MS);
  await first.editGear('tripod', 'later');

  await expectConvergence({ tripod: 'later' });
});

it('keeps an edit made after a deletion', async () => {
  await first.deleteGear('tripod');
  second.clock.advance(SECOND_MS);
  await second.editGear('tripod', 'later');

  await expectConvergence({ tripod: 'later' });
});

it('keeps a deletion made after an edit', async () => {
  await second.editGear('tripod', 'earlier');
  first.clock.advance(SECOND_MS);
  await first.deleteGear('tripod');

  await expectConvergence({});
});

it.each([
  ['a', 'b'],
  ['b', 'a'],
])('picks the same winner of equal timestamps when %s arrives before %s', async (firstNotes, secondNotes) => {
  first.clock.time = second.clock.time = Date.now() + SECOND_MS;
  await first.editGear('tripod', firstNotes);
  await second.editGear('tripod', secondNotes);

  await expectConvergence({ tripod: 'b' });
});

it('keeps an edit from a clock that is a day behind', async () => {
  second.clock.advance(-DAY_MS);
  await second.editGear('tripod', 'slow clock');

  await expectConvergence({ tripod: 'slow clock' });
});

it.each([1, 36_500])(
  'keeps a later offline edit over one from a clock that is ahead (dayCount %i)',
  async (dayCount) => {
    first.clock.advance(dayCount * DAY_MS);
    await first.editGear('tripod', 'fast clock');
    await first.sync();
    second.clock.advance(SECOND_MS);
    await second.editGear('tripod', 'later');

    await expectConvergence({ tripod: 'later' });
  },
);

it('keeps an edit made while a version from a fast clock is being pulled', async () => {
  first.clock.advance(DAY_MS);
  await first.editGear('tripod', 'fast clock');
  await first.sync();
  second.clock.advance(SECOND_MS);

  await second.sync(runDuringRequest('pull', () => second.editGear('tripod', 'during pull')));

  await expectConvergence({ tripod: 'during pull' });
});

it('takes the winner over a losing edit made while that winner was being pulled', async () => {
  first.clock.advance(60 * SECOND_MS);
  await first.editGear('tripod', 'later');
  await first.sync();

  await second.sync(runDuringRequest('pull', () => second.editGear('tripod', 'earlier')));

  await expectConvergence({ tripod: 'later' });
});

it('keeps an edit made during a push', async () => {
  await first.editGear('tripod', 'before push');

  await first.sync(runDuringRequest('push', () => first.editGear('tripod', 'during push')));

  await expectConvergence({ tripod: 'during push' });
});

it('does not let the retry after a lost response overwrite a later edit', async () => {
  await first.editGear('tripod', 'response lost');
  await first.sync(dropResponse);
  await second.sync();
  await second.editGear('tripod', 'later');
  await second.sync();

  await expectConvergence({ tripod: 'later' });
});

it('keeps both of two concurrent pushes', async () => {
  await first.addGear('bag', 'first');
  await second.addGear('flash', 'second');

  await Promise.all([first.sync(), second.sync()]);

  await expectConvergence({ tripod: 'original', bag: 'first', flash: 'second' });
});

it('completes a push that a restart interrupted', async () => {
  const expectedNotesById = await addManyRecords(first);

  await restartDuringSecondRequest(first);

  await expectConvergence(expectedNotesById);
});

it('completes a pull that a restart interrupted', async () => {
  const expectedNotesById = await addManyRecords(first);
  await first.sync();

  await restartDuringSecondRequest(second);

  await expectConvergence(expectedNotesById);
});
