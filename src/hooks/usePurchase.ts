import { useCallback, useEffect, useState } from 'react';

import { t } from '@/i18n';
import { BillingError, type BillingErrorCode, type Product, type PurchaseResult } from '@/services/Billing';
import type { Services } from '@/services/Services';
import { applyPurchaseUpdate } from '@/store/entitlementStore';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useErrorToast, useToast } from './useToast';

export type PurchaseNotice = BillingErrorCode | 'pending' | 'cancelled' | 'nothingToRestore' | 'notSaved';

/** Runs a store request and records a purchase. Resolves to null on success, else to what to tell the user. */
async function requestPurchase(
  services: Services,
  request: () => Promise<PurchaseResult | null>,
): Promise<PurchaseNotice | null> {
  try {
    const result = await request();
    if (result?.status !== 'purchased') return result?.status ?? 'nothingToRestore';
    await applyPurchaseUpdate(services, result);
    services.haptics.playSuccess();
    return null;
  } catch (error) {
    if (error instanceof BillingError) return error.code;
    services.logError(error);
    return 'notSaved';
  }
}

/** The state and actions of the Pro screen. */
export function usePurchase() {
  const services = useServices();
  const { billing } = services;
  const [product, setProduct] = useState<Product | 'loading' | 'missing'>('loading');
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  const loadProduct = useCallback(() => {
    billing.getProduct().then(setProduct, (error: unknown) => {
      setProduct('missing');
      setNotice(
        error instanceof BillingError && error.code === 'unavailable' ? 'unavailable' : 'unreachable',
      );
    });
  }, [billing]);
  useEffect(loadProduct, [loadProduct]);

  const [runRequest, isBusy] = useAsyncAction(async (request: () => Promise<PurchaseResult | null>) => {
    setNotice(null);
    setNotice(await requestPurchase(services, request));
  });

  return {
    product,
    notice,
    isBusy,
    buy: () => runRequest(() => billing.buy()),
    restore: () => runRequest(() => billing.restore()),
    reloadProduct() {
      setNotice(null);
      setProduct('loading');
      loadProduct();
    },
  };
}

/** Returns an action that restores the purchase and reports the outcome in a toast, and whether it is running. */
export function useRestorePurchase(): [restore: () => Promise<void>, isRestoring: boolean] {
  const services = useServices();
  const showToast = useToast();
  return useAsyncAction(async () => {
    const notice = await requestPurchase(services, () => services.billing.restore());
    if (!notice) return showToast({ message: t('pro.restored') });
    showToast({
      message: `${t(`pro.notice.${notice}.title`)}. ${t(`pro.notice.${notice}.message`)}`,
      tone: 'error',
    });
  });
}

/** Applies the purchases and refunds that the store reports on its own. Mount it once. */
export function usePurchaseUpdates(): void {
  const services = useServices();
  const showError = useErrorToast();
  useEffect(
    () =>
      services.billing.onUpdate((update) => {
        applyPurchaseUpdate(services, update).catch((error: unknown) =>
          showError(error, t('common.errors.save')),
        );
      }),
    [services, showError],
  );
}
