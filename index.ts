import { defineReminderTask } from '@/defineReminderTask';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();
defineReminderTask(services);
registerApp(services);
