import type { PreviewOptions } from '../browser/openPreview';
import { createReminderFixture } from '../fixtures/records';
import { captureScreen } from './captureScreen';

const path = '/reminders';
const records = {
  reminders: [
    createReminderFixture(),
    createReminderFixture({
      id: 'tokyo',
      phase: 'blue',
      edge: 'morning',
      minutesBefore: 45,
      weekdays: [6, 0],
      placeLabel: 'Tokyo',
      lat: 35.69,
      lon: 139.69,
      timeZone: 'Asia/Tokyo',
    }),
    createReminderFixture({
      edge: 'morning',
      minutesBefore: 0,
      weekdays: [1, 3, 5],
      placeLabel: 'Cabo da Roca, cliff path north of the lighthouse',
      enabled: false,
    }),
  ],
};

const grantPermissions: PreviewOptions['prepare'] = ({ services }) => {
  services.positioning.permission = 'granted';
  services.notifications.permission = 'granted';
};

captureScreen('reminders-locked', { path, prepare: grantPermissions });
captureScreen('reminders-empty', { path, isPro: true });
captureScreen('reminders-list', { path, records, isPro: true, prepare: grantPermissions });
captureScreen('reminders-alerts-off', {
  path,
  records,
  isPro: true,
  prepare: ({ services }) => (services.notifications.permission = 'denied'),
});
captureScreen('reminders-exact-alarms', {
  path,
  records,
  isPro: true,
  prepare: ({ services }) =>
    Object.assign(services.notifications, { permission: 'granted', hasExactAlarmSetting: true }),
});
captureScreen('reminders-new', { path: '/reminders/edit', isPro: true, prepare: grantPermissions });
captureScreen('reminders-edit', { path: '/reminders/edit?id=tokyo', records, isPro: true });
captureScreen('reminders-place', {
  path: '/reminders/edit',
  isPro: true,
  prepare: grantPermissions,
  act: (page) => page.getByRole('button', { name: /^Place:/ }).click(),
});
captureScreen('reminders-invalid', {
  path: '/reminders/edit',
  isPro: true,
  height: 900,
  act: (page) => page.getByRole('button', { name: 'Save reminder' }).click(),
});
