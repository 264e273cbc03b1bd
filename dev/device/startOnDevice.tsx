import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';

import { defineReminderTask } from '@/defineReminderTask';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { FakeBilling } from '../../test/FakeBilling';
import { FakeClock } from '../fakes/FakeClock';
import { FakeForecast } from '../fakes/FakeForecast';
import { DevMenu } from '../menu/DevMenu';
import { createEmulatorSyncBackend } from '../sync/createEmulatorSyncBackend';

function createImageUri(svg: string): string {
  const file = new File(Paths.cache, 'sample-image.svg');
  file.write(svg);
  return file.uri;
}

/** Starts the app on the phone's real services, with a fake store, a fake forecast and the local emulators. */
export function startOnDevice(): void {
  const deviceServices = createDeviceServices();
  const clock = new FakeClock(null, deviceServices.clock.getTimeZone());
  const [devServerHost = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  const services = {
    ...deviceServices,
    billing: new FakeBilling(),
    clock,
    forecast: new FakeForecast(clock),
    syncBackend: createEmulatorSyncBackend(devServerHost, deviceServices.storage),
  };
  defineReminderTask(services);
  registerApp(services, <DevMenu environment={{ services, createImageUri }} />);
}
