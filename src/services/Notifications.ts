import type { PermissionState } from './PermissionState';

export interface ReminderNotification {
  id: string;
  reminderId: string;
  triggerAt: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** True on Android 12 and later, which delays alarms unless the user allows exact ones. */
  readonly hasExactAlarmSetting: boolean;
  getPermission(): Promise<PermissionState>;
  /** Shows the system dialog. Resolves to false when the user refuses. */
  requestPermission(): Promise<boolean>;
  /** Resolves when the user returns from the system's exact alarm screen. */
  openExactAlarmSettings(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Each notification replaces a pending one that has the same `id`. */
  schedule(notifications: readonly ReminderNotification[]): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tapped notification once, including one that launched the app. Returns an unsubscribe function. */
  onOpen(listener: (reminderId: string) => void): () => void;
}
