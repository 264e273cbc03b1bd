import { hasFixedLens } from '../gear/optics';
import { hasBuiltInLens } from './describeUnknownBody';
import type {
  BodyDescription,
  GearMatch,
  GearMatchContext,
  NewGearMatch,
  OwnedGearMatch,
  PhotoGearFields,
} from './gearMatch';
import { findCatalogBody, matchBody } from './matchBody';
import { matchLens } from './matchLens';

export interface PhotoGearMatch {
  /** Null if the photo names no camera. */
  body: OwnedGearMatch | NewGearMatch | null;
  /** Null for a phone or fixed-lens camera, and where the metadata narrows the lens down to nothing. */
  lens: GearMatch | null;
}

/** Identifies a photo's body and lens in the catalogue, then looks for each in the inventory. */
export function matchPhotoGear(photo: PhotoGearFields, context: GearMatchContext): PhotoGearMatch {
  const entry = findCatalogBody(photo, context.catalog);
  const body = matchBody(photo, entry, context);
  const knownBody: BodyDescription = entry ?? (body?.status === 'owned' ? body.item : body?.draft) ?? {};
  const isLensBuiltIn = hasFixedLens(knownBody) || (!knownBody.mount && hasBuiltInLens(photo));
  return { body, lens: isLensBuiltIn ? null : matchLens(photo, knownBody, context) };
}
