import type { GearItem } from '@/types/gear';

import { normalizeSearchText, splitSearchTerms } from '../text/normalizeSearchText';
import { formatGearName } from './gearNames';

/** Records are immutable, so the text of one is built once. */
const searchTexts = new WeakMap<GearItem, string>();

/** Lets `xt5` match `X-T5`, and `z8` match `Z 8`. */
function removeSeparators(text: string): string {
  return text.replace(/[\s/-]/g, '');
}

function getSearchText(item: GearItem): string {
  const cachedText = searchTexts.get(item);
  if (cachedText !== undefined) return cachedText;
  const fields = [formatGearName(item), item.mount, item.serial, item.seller, item.notes];
  const text = removeSeparators(normalizeSearchText(fields.join('|')));
  searchTexts.set(item, text);
  return text;
}

/** Returns the items that contain every word of `query`, in their given order. */
export function searchGear(items: readonly GearItem[], query: string): GearItem[] {
  const terms = splitSearchTerms(query).map(removeSeparators);
  return items.filter((item) => {
    const text = getSearchText(item);
    return terms.every((term) => text.includes(term));
  });
}

/** Orders lenses from wide to long, and other items by name. */
export function sortGear(items: readonly GearItem[]): GearItem[] {
  const getFocalMm = (item: GearItem) => (item.kind === 'lens' ? (item.focalMinMm ?? 0) : 0);
  return [...items].sort(
    (left, right) =>
      getFocalMm(left) - getFocalMm(right) || (getSearchText(left) < getSearchText(right) ? -1 : 1),
  );
}
