import { COLLECTION_SCHEMAS, type CollectionName } from '@/types/collections';

/** Returns the first schema violation of `value` as `path: message`, or null when it is a valid record. */
export function findRecordProblem(collection: CollectionName, value: unknown): string | null {
  const issue = COLLECTION_SCHEMAS[collection].safeParse(value).error?.issues[0];
  return issue ? `${issue.path.join('.')}: ${issue.message}` : null;
}
