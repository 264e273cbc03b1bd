import { formatByteCount } from '@/domain/backup/formatByteCount';
import { useDeleteAllData } from '@/hooks/dataTransfer/useDeleteAllData';
import { useServices } from '@/hooks/useServices';
import { useStorageUsage } from '@/hooks/dataTransfer/useStorageUsage';
import { t } from '@/i18n';

import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function StorageSection() {
  const { languageTag } = useServices().locale;
  const { imageBytes, recordCount } = useStorageUsage();
  const [confirmAndDelete, isDeleting] = useDeleteAllData();
  return (
    <>
      <SectionLabel>{t('settings.storage.heading')}</SectionLabel>
      <ListGroup>
        <InfoRow
          label={t('settings.storage.images')}
          value={imageBytes === null ? null : formatByteCount(imageBytes)}
        />
        <InfoRow label={t('settings.storage.records')} value={recordCount?.toLocaleString(languageTag)} />
        <ListRow
          isDestructive
          title={t(isDeleting ? 'settings.deleteAll.running' : 'settings.deleteAll.action')}
          trailing={null}
          disabled={isDeleting}
          onPress={confirmAndDelete}
        />
      </ListGroup>
    </>
  );
}
