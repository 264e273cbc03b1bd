import type { CatalogEntry, GearDraft } from '@/types/catalog';
import type { GearItem, GearSpecification } from '@/types/gear';

import type { PhotoMetadata } from '../metadata/photoMetadata';

export type PhotoGearFields = Partial<
  Pick<
    PhotoMetadata,
    | 'make'
    | 'model'
    | 'lens'
    | 'lensMake'
    | 'lensInfo'
    | 'bodySerial'
    | 'lensSerial'
    | 'focalMm'
    | 'focal35Mm'
    | 'aperture'
  >
>;

/** The body that took the photo; empty if the photo names none. */
export type BodyDescription = GearSpecification & { brand?: string };

export interface GearMatchContext {
  catalog: readonly CatalogEntry[];
  inventory: readonly GearItem[];
  /** ISO 4217 code for drafts. */
  currency: string;
}

export interface OwnedGearMatch {
  status: 'owned';
  item: GearItem;
}

export interface NewGearMatch {
  status: 'new';
  /** Has a `catalogId` if the metadata identifies a catalogue entry. */
  draft: GearDraft;
  /** Catalogue lenses with the same optics, where the metadata does not identify one. */
  candidates: CatalogEntry[];
}

/** The photo names no lens; these fit its mount, focal length and aperture. */
interface CandidateGearMatch {
  status: 'candidates';
  candidates: CatalogEntry[];
}

export type GearMatch = OwnedGearMatch | NewGearMatch | CandidateGearMatch;
