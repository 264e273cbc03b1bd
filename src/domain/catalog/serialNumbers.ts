import type { GearItem } from '@/types/gear';

/** Returns '' for a missing serial number and for a placeholder of zeros. */
export function normalizeSerial(serial: string | null | undefined): string {
  return (serial ?? '')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .replace(/^0+/, '');
}

/** Returns the serial number to store in a draft. */
export function toDraftSerial(serial: string | null | undefined): string | undefined {
  return normalizeSerial(serial) ? serial?.trim() : undefined;
}

export function findItemBySerial(
  items: readonly GearItem[],
  serial: string | null | undefined,
): GearItem | undefined {
  const expectedSerial = normalizeSerial(serial);
  return expectedSerial ? items.find((item) => normalizeSerial(item.serial) === expectedSerial) : undefined;
}
