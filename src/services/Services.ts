import type { AppStateEvents } from './AppStateEvents';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { Documents } from './Documents';
import type { Forecast } from './Forecast';
import type { Haptics } from './Haptics';
import type { ImageResizer } from './ImageResizer';
import type { ImageSource } from './ImageSource';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MediaStore } from './MediaStore';
import type { Notifications } from './Notifications';
import type { Positioning } from './Positioning';
import type { Printer } from './Printer';
import type { SceneModels } from './SceneModels';
import type { SecureStorage } from './SecureStorage';
import type { SyncBackend } from './SyncBackend';
import type { SystemSettings } from './SystemSettings';
import type { TextSharing } from './TextSharing';

/** Everything outside the JavaScript runtime. An entry point supplies the implementations. */
export interface Services {
  appState: AppStateEvents;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  documents: Documents;
  forecast: Forecast;
  generateId: () => string;
  haptics: Haptics;
  imageResizer: ImageResizer;
  imageSource: ImageSource;
  locale: DeviceLocale;
  logError: (error: unknown) => void;
  mediaStore: MediaStore;
  notifications: Notifications;
  positioning: Positioning;
  printer: Printer;
  sceneModels: SceneModels;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  syncBackend: SyncBackend;
  systemSettings: SystemSettings;
  textSharing: TextSharing;
}
