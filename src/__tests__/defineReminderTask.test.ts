import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { seedRecords } from '../../dev/seedRecords';
import { createReminderFixture } from '../../test/fixtures/records';
import { defineReminderTask } from '../defineReminderTask';
import { discardStores } from '../store/defineStore';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

let services: FakeServices;

function runTask(): Promise<BackgroundTaskResult> {
  return (defineTask as jest.Mock).mock.lastCall[1]();
}

beforeEach(async () => {
  services = createFakeServices();
  services.notifications.permission = 'granted';
  await seedRecords(services, { reminders: [createReminderFixture()] });
  discardStores(services);
  defineReminderTask(services);
});

it('registers the task that it defined', () => {
  expect(jest.mocked(registerTaskAsync).mock.lastCall?.[0]).toBe(jest.mocked(defineTask).mock.lastCall?.[0]);
});

it('schedules the stored reminders without a mounted app', async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(services.notifications.scheduled).toHaveLength(64);
});

it('reports a scheduling failure to the system', async () => {
  services.notifications.scheduleError = new Error('Simulated failure');
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
