import { formatDate } from '@/domain/time/formatDate';
import { formatTime } from '@/domain/time/formatTime';
import { getLocalDate } from '@/domain/time/timeZone';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { FORMAT_ICONS } from './formatIcons';

export function BackupFileCard({ fileName, exportedAt }: { fileName: string; exportedAt: number }) {
  const timeFormat = useTimeFormat();
  const subtitle = t('dataTransfer.restore.madeOn', {
    date: formatDate(getLocalDate(exportedAt, timeFormat.timeZone)),
    time: formatTime(exportedAt, timeFormat),
  });
  return (
    <ListGroup>
      <ListRow icon={FORMAT_ICONS.zip} title={fileName} subtitle={subtitle} />
    </ListGroup>
  );
}
