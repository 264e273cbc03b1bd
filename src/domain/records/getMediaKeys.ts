import type { CollectionName, RecordOf } from '@/types/collections';

/** Returns the `MediaStore` keys that `record` owns. No two records share a key. */
export function getMediaKeys(record: RecordOf<CollectionName>): string[] {
  if ('receipts' in record) return [...record.photos, ...record.receipts];
  if ('thumbnailKey' in record) return [record.uri, record.thumbnailKey].filter((key) => key !== null);
  return [];
}
