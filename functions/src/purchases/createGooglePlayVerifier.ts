import { z } from 'zod/v3';

import { SyncError } from '@/domain/sync/SyncError';

import { logStoreFailure } from './logStoreFailure';
import { STORE_TIMEOUT_MS, type PurchaseVerifier, type VerifiedPurchase } from './PurchaseVerifier';

interface GooglePlayConfig {
  packageName: string;
  productId: string;
  apiOrigin: string;
  acceptsTestPurchases: boolean;
  auth: { getRequestHeaders(): Promise<Headers> };
}

/** Also keeps `.` and `..` out of the request path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const STATUS_BY_PURCHASE_STATE = { 0: 'active', 1: 'revoked', 2: 'pending' } as const;
const TEST_PURCHASE_TYPE = 0;
const UNACKNOWLEDGED_STATE = 0;

const productPurchaseSchema = z.object({
  purchaseState: z.union([z.literal(0), z.literal(1), z.literal(2)]),
  acknowledgementState: z.number(),
  purchaseType: z.number().optional(),
  productId: z.string().optional(),
});

async function fetchStatus(
  purchaseToken: string,
  config: GooglePlayConfig,
): Promise<VerifiedPurchase['status']> {
  const { apiOrigin, packageName, productId } = config;
  const url = `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases/products/${productId}/tokens/${purchaseToken}`;
  const options = {
    headers: await config.auth.getRequestHeaders(),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  };

  const response = await fetch(url, options);
  if (INVALID_TOKEN_STATUSES.includes(response.status)) {
    throw new SyncError('purchaseInvalid', `Google Play rejected purchaseToken with HTTP ${response.status}`);
  }
  if (!response.ok) {
    logStoreFailure('googlePlay', response.status);
    return 'unknown';
  }

  const purchase = productPurchaseSchema.parse(await response.json());
  if ((purchase.productId ?? productId) !== productId) {
    throw new SyncError('purchaseInvalid', `productId must be "${productId}", got "${purchase.productId}"`);
  }
  if (purchase.purchaseType === TEST_PURCHASE_TYPE && !config.acceptsTestPurchases) {
    throw new SyncError('purchaseInvalid', 'Purchases of licence testers are not accepted');
  }
  const status = STATUS_BY_PURCHASE_STATE[purchase.purchaseState];
  if (status !== 'active' || purchase.acknowledgementState !== UNACKNOWLEDGED_STATE) return status;

  // Google refunds a purchase that stays unacknowledged for three days, so a failure must cause a retry.
  const acknowledgement = await fetch(`${url}:acknowledge`, { ...options, method: 'POST' });
  if (acknowledgement.ok) return status;
  logStoreFailure('googlePlay', acknowledgement.status);
  return 'unknown';
}

export function createGooglePlayVerifier(config: GooglePlayConfig): PurchaseVerifier {
  return async (purchaseToken) => {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new SyncError('purchaseInvalid', 'purchaseToken is not a Google Play purchase token');
    }
    const purchaseId = `googlePlay:${purchaseToken}`;
    try {
      return { purchaseId, status: await fetchStatus(purchaseToken, config) };
    } catch (error) {
      if (error instanceof SyncError) throw error;
      logStoreFailure('googlePlay', error);
      return { purchaseId, status: 'unknown' };
    }
  };
}
