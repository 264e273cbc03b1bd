import { formatGearName } from '@/domain/gear/gearNames';
import { GEAR_KINDS, type GearItem } from '@/types/gear';

/** Returns bodies, then lenses, then accessories, each by name. */
export function sortGearForExport(items: readonly GearItem[]): GearItem[] {
  return items
    .map((item) => ({
      item,
      sortKey: `${GEAR_KINDS.indexOf(item.kind)}${formatGearName(item).toLowerCase()}`,
    }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .map(({ item }) => item);
}
