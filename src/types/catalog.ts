import type { GearKind, GearSpecification } from './gear';

export interface CatalogEntry extends GearSpecification {
  id: string;
  kind: GearKind;
  brand: string;
  /** Without the brand: `α7 IV`, `Z 8`. */
  model: string;
  year?: number;
  /** Spellings that cameras write to the EXIF Model or LensModel tag. */
  exifNames: string[];
}
