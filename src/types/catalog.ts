import type { Entity } from './common';
import type { GearItem, GearKind, GearSpecification } from './gear';

/** For a lens, `sensorFormat` and `cropFactor` describe the format that it is designed to cover. */
export interface CatalogEntry extends GearSpecification {
  id: string;
  kind: GearKind;
  brand: string;
  /** Without the brand: `α7 IV`, `Z 8`. */
  model: string;
  year?: number;
  /** EXIF Model or LensModel spellings and regional names that normalising `model` does not yield. */
  exifNames: string[];
}

/** An element of `catalog.json`. A lens sold in several mounts has `mounts` instead of `mount`. */
export interface BundledCatalogEntry extends CatalogEntry {
  mounts?: string[];
}

/** A gear item that has not been stored yet. */
export type GearDraft = Omit<GearItem, keyof Entity>;
