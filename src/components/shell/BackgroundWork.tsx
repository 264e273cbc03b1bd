import { useExpiredMediaRemoval } from '@/hooks/useExpiredMediaRemoval';
import { usePendingPickRecovery } from '@/hooks/usePendingPickRecovery';
import { usePurchaseUpdates } from '@/hooks/usePurchase';
import { useReminderScheduling } from '@/hooks/useReminderScheduling';
import { useSyncScheduling } from '@/hooks/useSyncScheduling';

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
