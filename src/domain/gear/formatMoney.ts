/** Constructing an `Intl.NumberFormat` costs far more than formatting with it. */
const formatters = new Map<string, Intl.NumberFormat>();

/** Formats `amount` in `currency`; a whole amount has no decimals. */
export function formatMoney(amount: number, currency: string, languageTag: string): string {
  const isWhole = Number.isInteger(amount);
  const cacheKey = `${languageTag} ${currency} ${isWhole}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      ...(isWhole && { minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    });
  formatters.set(cacheKey, formatter);
  return formatter.format(amount);
}
