import type { CatalogEntry, GearDraft } from '@/types/catalog';
import { gearSpecificationSchema } from '@/types/gear';

export type GearDescription = Omit<CatalogEntry, 'id' | 'exifNames'> & { id?: string };

/** Returns an unsaved gear item with the name and specification of `entry`. */
export function createGearDraft(entry: GearDescription, currency: string): GearDraft {
  return {
    ...gearSpecificationSchema.parse(entry),
    kind: entry.kind,
    brand: entry.brand,
    model: entry.model,
    catalogId: entry.id,
    currency,
    photos: [],
    receipts: [],
    notes: '',
  };
}
