import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod/v3';

import { SyncError } from '@/domain/sync/SyncError';

import { logStoreFailure } from './logStoreFailure';
import { STORE_TIMEOUT_MS, type PurchaseVerifier, type VerifiedPurchase } from './PurchaseVerifier';
import { verifySignedTransaction, type AppStoreTransaction } from './verifySignedTransaction';

interface AppStoreConfig {
  bundleId: string;
  productId: string;
  rootCertificate: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PKCS #8 PEM. */
  privateKey: string;
  /** The App Store Server API's origin for each accepted environment. */
  apiOrigins: Partial<Record<AppStoreTransaction['environment'], string>>;
}

const transactionResponseSchema = z.object({ signedTransactionInfo: z.string() });

function assertProTransaction(transaction: AppStoreTransaction, config: AppStoreConfig): void {
  const expectedFields = { bundleId: config.bundleId, productId: config.productId, type: 'Non-Consumable' };
  for (const field of ['bundleId', 'productId', 'type'] as const) {
    if (transaction[field] !== expectedFields[field]) {
      throw new SyncError(
        'purchaseInvalid',
        `${field} must be "${expectedFields[field]}", got "${transaction[field]}"`,
      );
    }
  }
}

/** A family member is another person, identified by the `appTransactionId` of their own Apple Account. */
function getPurchaseId(transaction: AppStoreTransaction): string {
  const { environment, originalTransactionId, appTransactionId, inAppOwnershipType } = transaction;
  if (inAppOwnershipType === 'PURCHASED') return `appStore:${environment}:${originalTransactionId}`;
  if (!appTransactionId)
    throw new SyncError('purchaseInvalid', 'A family-shared transaction needs appTransactionId');
  return `appStoreFamily:${environment}:${originalTransactionId}:${appTransactionId}`;
}

async function createApiToken({ privateKey, keyId, issuerId, bundleId }: AppStoreConfig): Promise<string> {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

/** A signed transaction still verifies after a refund, so its current state comes from the server API. */
async function fetchStatus(
  url: string,
  config: AppStoreConfig,
): Promise<VerifiedPurchase['status'] | 'notFound'> {
  const headers = { Authorization: `Bearer ${await createApiToken(config)}` };
  try {
    const response = await fetch(url, { headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
    if (response.status === 404) return 'notFound';
    if (response.ok) {
      const { signedTransactionInfo } = transactionResponseSchema.parse(await response.json());
      const { revocationDate } = await verifySignedTransaction(signedTransactionInfo, config.rootCertificate);
      return revocationDate === undefined ? 'active' : 'revoked';
    }
    logStoreFailure('appStore', response.status);
  } catch (error) {
    logStoreFailure('appStore', error);
  }
  return 'unknown';
}

export function createAppStoreVerifier(config: AppStoreConfig): PurchaseVerifier {
  return async (purchaseToken) => {
    const transaction = await verifySignedTransaction(purchaseToken, config.rootCertificate);
    assertProTransaction(transaction, config);
    const apiOrigin = config.apiOrigins[transaction.environment];
    if (!apiOrigin)
      throw new SyncError('purchaseInvalid', `environment "${transaction.environment}" is not accepted`);
    const purchaseId = getPurchaseId(transaction);
    if (transaction.revocationDate !== undefined) return { purchaseId, status: 'revoked' };

    const url = `${apiOrigin}/inApps/v1/transactions/${encodeURIComponent(transaction.transactionId)}`;
    const status = await fetchStatus(url, config);
    if (status === 'notFound')
      throw new SyncError('purchaseInvalid', 'The App Store has no such transaction');
    return { purchaseId, status };
  };
}
