import type { BundledCatalogEntry, CatalogEntry } from '@/types/catalog';

import { MOUNTS } from './mounts';

/** Third-party makers often omit the stabiliser from the versions for these mounts. */
const SENSOR_SHIFT_MOUNTS: readonly string[] = [MOUNTS.A, MOUNTS.K];

/** Returns one entry per mount of `bundledEntry`, each with an ID of its own. */
export function expandMounts(bundledEntry: BundledCatalogEntry): CatalogEntry[] {
  if (!bundledEntry.mounts) return [bundledEntry];
  const { mounts, ...entry } = bundledEntry;
  return mounts.map((mount) => ({
    ...entry,
    id: `${entry.id}-${mount.toLowerCase().replace(/\W+/g, '-')}`,
    mount,
    stabilised: entry.stabilised && SENSOR_SHIFT_MOUNTS.includes(mount) ? undefined : entry.stabilised,
  }));
}
