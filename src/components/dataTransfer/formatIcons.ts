import type { ExportFormat } from '@/domain/backup/files';
import type { IconName } from '@/theme/icons';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  zip: 'archive-outline',
  json: 'code-slash-outline',
  csv: 'grid-outline',
  pdf: 'shield-checkmark-outline',
};
