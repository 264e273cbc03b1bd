import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useLastBackupText } from '@/hooks/dataTransfer/useLastBackupText';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { countUnreadableRecords } from '@/store/dataTransfer/countUnreadableRecords';
import { getRecordDatabase } from '@/store/records/RecordDatabase';

import { FORMAT_ICONS } from '../dataTransfer/formatIcons';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function DataSection() {
  const lastBackupText = useLastBackupText();
  const unreadableCount = useStore(getRecordDatabase(useServices()).store, countUnreadableRecords);
  return (
    <>
      <SectionLabel>{t('settings.data.heading')}</SectionLabel>
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('common.errors.unreadable', { count: unreadableCount })} />
      )}
      <ListGroup>
        <ListRow
          icon={FORMAT_ICONS.pdf}
          title={t('dataTransfer.export.pdf.title')}
          onPress={() => router.navigate('/export/insurance')}
        />
        <ListRow
          icon={FORMAT_ICONS.zip}
          title={t('dataTransfer.export.title')}
          subtitle={lastBackupText}
          onPress={() => router.navigate('/export')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.data.restore')}
          onPress={() => router.navigate('/restore')}
        />
      </ListGroup>
    </>
  );
}
