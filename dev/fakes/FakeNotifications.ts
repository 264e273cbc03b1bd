import type { Notifications, ReminderNotification } from '@/services/Notifications';
import type { PermissionState } from '@/services/PermissionState';

const IOS_PENDING_LIMIT = 64;

export class FakeNotifications implements Notifications {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the system dialog. */
  grantsRequest = true;
  hasExactAlarmSetting = false;
  /** Thrown by `schedule` while set. */
  scheduleError: Error | null = null;
  exactAlarmSettingsOpenCount = 0;

  private readonly notificationsById = new Map<string, ReminderNotification>();
  private readonly openListeners = new Set<(reminderId: string) => void>();
  private launchReminderId: string | null = null;

  /** Pending notifications in trigger order. */
  get scheduled(): ReminderNotification[] {
    return [...this.notificationsById.values()].sort((left, right) => left.triggerAt - right.triggerAt);
  }

  /** Simulates a tap. Without a listener, it is the tap that launches the app. */
  openNotification(reminderId: string): void {
    if (this.openListeners.size === 0) this.launchReminderId = reminderId;
    this.openListeners.forEach((listener) => listener(reminderId));
  }

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = this.grantsRequest ? 'granted' : 'denied';
    return this.permission === 'granted';
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.notificationsById.keys()];
  }

  async schedule(notifications: readonly ReminderNotification[]): Promise<void> {
    if (this.scheduleError) throw this.scheduleError;
    notifications.forEach((notification) => this.notificationsById.set(notification.id, notification));
    if (this.notificationsById.size > IOS_PENDING_LIMIT) {
      throw new RangeError(
        `pending count must be <= ${IOS_PENDING_LIMIT}, got ${this.notificationsById.size}`,
      );
    }
  }

  async cancel(id: string): Promise<void> {
    this.notificationsById.delete(id);
  }

  onOpen(listener: (reminderId: string) => void): () => void {
    this.openListeners.add(listener);
    if (this.launchReminderId !== null) listener(this.launchReminderId);
    this.launchReminderId = null;
    return () => this.openListeners.delete(listener);
  }
}
