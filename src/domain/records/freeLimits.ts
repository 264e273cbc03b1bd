import type { CollectionName } from '@/types/collections';
import type { GearKind } from '@/types/gear';

export const FREE_LIMITS = { body: 2, lens: 3, accessory: 5, session: 3, sheet: 2 } as const;

export type LimitKind = keyof typeof FREE_LIMITS;

export class FreeLimitError extends Error {
  constructor(readonly limitKind: LimitKind) {
    super(`The free tier allows ${FREE_LIMITS[limitKind]} records of kind "${limitKind}"`);
  }
}

/** Returns the limit that `record` counts towards, or null when its collection has none. */
export function getLimitKind(collection: CollectionName, record: object): LimitKind | null {
  if (collection === 'gear') return (record as { kind: GearKind }).kind;
  if (collection === 'sessions') return 'session';
  return collection === 'sheets' ? 'sheet' : null;
}

/** Returns the first added kind whose total exceeds its limit. A kind that is not added never does. */
export function findExceededLimit(
  existingKinds: readonly (LimitKind | null)[],
  addedKinds: readonly (LimitKind | null)[],
): LimitKind | null {
  const allKinds = [...existingKinds, ...addedKinds];
  for (const kind of new Set(addedKinds)) {
    if (kind && allKinds.filter((otherKind) => otherKind === kind).length > FREE_LIMITS[kind]) return kind;
  }
  return null;
}
