import { findExceededLimit, FreeLimitError, getLimitKind } from '@/domain/records/freeLimits';
import type { Services } from '@/services/Services';
import type { RecordVersion } from '@/types/collections';

import { getRecordDatabase } from './RecordDatabase';

function getVersionLimitKind({ collection, record }: RecordVersion) {
  return record && getLimitKind(collection, record);
}

/** Throws `FreeLimitError` when `addedVersions` would exceed a limit. Call it inside the adding transaction. */
export function assertWithinFreeLimits(services: Services, addedVersions: readonly RecordVersion[]): void {
  const collections = [...new Set(addedVersions.map(({ collection }) => collection))];
  const existingKinds = getRecordDatabase(services).getEntries(collections).map(getVersionLimitKind);
  const exceededKind = findExceededLimit(existingKinds, addedVersions.map(getVersionLimitKind));
  if (exceededKind) throw new FreeLimitError(exceededKind);
}
