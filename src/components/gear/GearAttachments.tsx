import { useGearAttachments } from '@/hooks/gear/useGearAttachments';
import { t } from '@/i18n';
import { ATTACHMENT_FIELDS } from '@/store/gearAttachments';
import type { GearItem } from '@/types/gear';

import { Banner } from '../ui/Banner';
import { AttachmentStrip } from './AttachmentStrip';

/** The photos and receipts of a saved item. Changes are stored at once. */
export function GearAttachments({ item }: { item: GearItem }) {
  const { pending, failedCount, add, retry, discard, remove } = useGearAttachments(item.id);
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="error"
          title={t('gear.attachments.failed', { count: failedCount })}
          message={t('gear.attachments.failedMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {ATTACHMENT_FIELDS.map((field) => (
        <AttachmentStrip
          key={field}
          field={field}
          mediaKeys={item[field]}
          picked={pending}
          onAdd={() => add(field)}
          onDiscard={discard}
          onRemove={(mediaKey) => remove(field, mediaKey)}
        />
      ))}
    </>
  );
}
