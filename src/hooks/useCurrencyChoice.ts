import { listCurrencies } from '@/domain/gear/currencies';
import { t } from '@/i18n';

import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Returns a function that lets the user pick a currency; it resolves to undefined when dismissed. */
export function useCurrencyChoice(): (selectedCurrency: string) => Promise<string | undefined> {
  const { locale } = useServices();
  const dialogs = useDialogs();
  return (selectedCurrency) =>
    dialogs.choose({
      title: t('common.currency'),
      selectedValue: selectedCurrency,
      choices: listCurrencies(selectedCurrency, locale.currency).map((code) => ({
        value: code,
        label: code,
      })),
    });
}
