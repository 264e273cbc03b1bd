import { router } from 'expo-router';

import type { ReminderPreset } from '@/domain/reminders/reminderForm';

export function openNewReminder(preset: ReminderPreset): void {
  router.navigate({ pathname: '/reminders/edit', params: preset });
}
