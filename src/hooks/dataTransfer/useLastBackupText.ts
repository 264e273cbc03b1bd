import { formatDate } from '@/domain/time/formatDate';
import { getLocalDate } from '@/domain/time/timeZone';
import { t } from '@/i18n';
import { getBackupHistoryStore } from '@/store/dataTransfer/backupHistoryStore';

import { usePersistedValue } from '../usePersistedValue';
import { useServices } from '../useServices';

export function useLastBackupText(): string {
  const { clock } = useServices();
  const { lastBackupAt } = usePersistedValue(getBackupHistoryStore).value;
  if (lastBackupAt === null) return t('dataTransfer.export.noBackup');
  return t('dataTransfer.export.lastBackup', {
    date: formatDate(getLocalDate(lastBackupAt, clock.getTimeZone())),
  });
}
