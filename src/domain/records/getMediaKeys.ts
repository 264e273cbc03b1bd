import type { CollectionName, RecordOf } from '@/types/collections';

/**
 * Returns the `MediaStore` keys that `record` owns. No two records share a key. `collection` selects the fields,
 * because a record of another collection can hold an unknown, and so unvalidated, field of the same name.
 */
export function getMediaKeys(collection: CollectionName, record: RecordOf<CollectionName>): string[] {
  if (collection === 'gear') {
    const { photos, receipts } = record as RecordOf<'gear'>;
    return [...photos, ...receipts];
  }
  if (collection === 'photos') {
    const { uri, thumbnailKey } = record as RecordOf<'photos'>;
    return [uri, thumbnailKey].filter((key) => key !== null);
  }
  return [];
}
