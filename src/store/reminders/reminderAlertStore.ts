import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { PermissionState } from '@/services/PermissionState';

import { createPersistedStore } from '../createPersistedStore';
import { createSerialQueue } from '../createSerialQueue';
import { defineStore } from '../defineStore';
import { scheduleReminders } from './scheduleReminders';

interface ReminderAlertState {
  /** Null until it was first read. */
  permission: PermissionState | null;
  hasSchedulingFailed: boolean;
  /** Reads the permission and schedules all reminders. Never rejects: a failure sets `hasSchedulingFailed`. */
  reschedule(): Promise<void>;
  /** Shows the system dialog where the system still allows it. Resolves to true when alerts are allowed. */
  requestPermission(): Promise<boolean>;
}

export const getReminderAlertStore = defineStore((services) =>
  createStore<ReminderAlertState>((set, get) => {
    const { notifications, logError } = services;
    const enqueue = createSerialQueue();
    /** A run that has not started will see every earlier change, so further callers share it. */
    let queuedRun: Promise<void> | null = null;

    async function runScheduling(): Promise<void> {
      queuedRun = null;
      try {
        const permission = await notifications.getPermission();
        set({ permission });
        await scheduleReminders(services, permission === 'granted');
        set({ hasSchedulingFailed: false });
      } catch (error) {
        logError(error);
        set({ hasSchedulingFailed: true });
      }
    }

    return {
      permission: null,
      hasSchedulingFailed: false,

      reschedule() {
        queuedRun ??= enqueue(runScheduling);
        return queuedRun;
      },

      async requestPermission() {
        const isGranted = await notifications.requestPermission();
        void get().reschedule();
        return isGranted;
      },
    };
  }),
);

export function selectAreAlertsOff({ permission }: Pick<ReminderAlertState, 'permission'>): boolean {
  return permission !== null && permission !== 'granted';
}

/** expo-notifications 57 cannot read the exact alarm setting, so the app records only that it was opened. */
export const getExactAlarmStore = defineStore(({ storage }) =>
  createPersistedStore({
    storage,
    key: 'exactAlarms',
    schema: z.object({ hasOpenedSettings: z.boolean() }),
    defaults: { hasOpenedSettings: false },
  }),
);
