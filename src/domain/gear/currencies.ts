/** ISO 4217 codes offered in pickers, most traded first. */
const COMMON_CURRENCIES = (
  'USD EUR GBP JPY CAD AUD CHF CNY NZD SEK NOK DKK ISK PLN CZK HUF RON TRY UAH HKD SGD KRW TWD INR IDR ' +
  'MYR PHP THB VND BRL MXN ARS CLP COP PEN ZAR NGN KES EGP MAD ILS AED SAR'
).split(' ');

/** Returns `preferredCurrencies` followed by the common ones, without duplicates. */
export function listCurrencies(...preferredCurrencies: string[]): string[] {
  return [...new Set([...preferredCurrencies, ...COMMON_CURRENCIES])];
}
