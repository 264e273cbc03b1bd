import { useExpiredMediaRemoval } from '@/hooks/useExpiredMediaRemoval';
import { usePendingPickRecovery } from '@/hooks/photos/usePendingPickRecovery';
import { usePurchaseUpdates } from '@/hooks/usePurchase';
import { useReminderScheduling } from '@/hooks/reminders/useReminderScheduling';
import { useSyncScheduling } from '@/hooks/sync/useSyncScheduling';

/** Runs the work that belongs to no screen. */
export function BackgroundWork() {
  useExpiredMediaRemoval('gear');
  useExpiredMediaRemoval('photos');
  usePendingPickRecovery();
  usePurchaseUpdates();
  useReminderScheduling();
  useSyncScheduling();
  return null;
}
