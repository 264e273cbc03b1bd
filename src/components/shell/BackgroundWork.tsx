import { usePendingPickRecovery } from '@/hooks/usePendingPickRecovery';
import { usePurchaseUpdates } from '@/hooks/usePurchase';
import { useReminderScheduling } from '@/hooks/useReminderScheduling';
import { useSyncScheduling } from '@/hooks/useSyncScheduling';

/** Runs the work that belongs to no screen. */
export function BackgroundWork() {
  usePendingPickRecovery();
  usePurchaseUpdates();
  useReminderScheduling();
  useSyncScheduling();
  return null;
}
