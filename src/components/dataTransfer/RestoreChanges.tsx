import { t } from '@/i18n';
import type { RestoreSummary } from '@/store/dataTransfer/restoreBackup';
import type { IconName } from '@/theme/icons';
import type { CollectionName } from '@/types/collections';

import { Banner } from '../ui/Banner';
import { Footnote } from '../ui/Footnote';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

const COLLECTION_ICONS: Record<CollectionName, IconName> = {
  gear: 'camera-outline',
  maintenance: 'construct-outline',
  requests: 'aperture-outline',
  sheets: 'document-text-outline',
  photos: 'images-outline',
  sessions: 'book-outline',
  locations: 'location-outline',
  reminders: 'notifications-outline',
};

export function hasChanges({ changes, imageCount }: RestoreSummary): boolean {
  return changes.length > 0 || imageCount > 0;
}

function formatChangeCounts(addedCount: number, updatedCount: number): string {
  return [
    addedCount > 0 && t('dataTransfer.restore.added', { count: addedCount }),
    updatedCount > 0 && t('dataTransfer.restore.updated', { count: updatedCount }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function RestoreChanges({ heading, summary }: { heading: string; summary: RestoreSummary }) {
  const { changes, imageCount, unchangedCount, unreadableCount, unavailableImageCount } = summary;
  return (
    <>
      {unavailableImageCount > 0 && (
        <Banner
          tone="warning"
          message={t('dataTransfer.restore.unavailableImages', { count: unavailableImageCount })}
        />
      )}
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('common.errors.unreadable', { count: unreadableCount })} />
      )}
      {hasChanges(summary) && (
        <>
          <SectionLabel>{heading}</SectionLabel>
          <ListGroup>
            {changes.map(({ collection, addedCount, updatedCount }) => (
              <ListRow
                key={collection}
                icon={COLLECTION_ICONS[collection]}
                title={t(`dataTransfer.restore.collection.${collection}`)}
                value={formatChangeCounts(addedCount, updatedCount)}
              />
            ))}
            {imageCount > 0 && (
              <ListRow
                icon="image-outline"
                title={t('dataTransfer.restore.imageFiles')}
                value={formatChangeCounts(imageCount, 0)}
              />
            )}
          </ListGroup>
          {unchangedCount > 0 && (
            <Footnote>{t('dataTransfer.restore.unchanged', { count: unchangedCount })}</Footnote>
          )}
        </>
      )}
    </>
  );
}
