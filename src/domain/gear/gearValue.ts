import type { GearItem } from '@/types/gear';

export interface MoneyTotal {
  currency: string;
  amount: number;
}

/** ISO 4217 currencies have at most three decimals. */
const MINOR_UNITS_PER_UNIT = 1000;

/** Adds in integer minor units, so that 0.1 + 0.2 is exactly 0.3. */
export function sumAmounts(amounts: readonly number[]): number {
  const minorUnits = amounts.reduce((sum, amount) => sum + Math.round(amount * MINOR_UNITS_PER_UNIT), 0);
  return minorUnits / MINOR_UNITS_PER_UNIT;
}

/** An item without a current value counts at its purchase price. */
export function getGearValue(item: GearItem): number | undefined {
  return item.currentValue ?? item.purchasePrice;
}

/** Returns one total for each currency, largest first. Items without an amount are skipped. */
export function computeTotalsByCurrency(
  items: readonly GearItem[],
  getAmount: (item: GearItem) => number | undefined = getGearValue,
): MoneyTotal[] {
  const amountsByCurrency = new Map<string, number[]>();
  for (const item of items) {
    const amount = getAmount(item);
    if (amount === undefined) continue;
    const amounts = amountsByCurrency.get(item.currency) ?? [];
    amounts.push(amount);
    amountsByCurrency.set(item.currency, amounts);
  }
  return [...amountsByCurrency]
    .map(([currency, amounts]) => ({ currency, amount: sumAmounts(amounts) }))
    .sort((left, right) => right.amount - left.amount);
}
