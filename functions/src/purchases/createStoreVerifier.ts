import { GoogleAuth } from 'google-auth-library';

import { SyncError } from '@/domain/sync/SyncError';

import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';
import type { PurchaseVerifier } from './PurchaseVerifier';

type Settings = Record<string, string | undefined>;

/** A compact JWS: three segments, the first of which encodes `{"`. */
const SIGNED_TRANSACTION_PATTERN = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

function getRequiredSetting(settings: Settings, name: string): string {
  const value = settings[name];
  if (!value) throw new SyncError('storeNotConfigured', `The server setting ${name} is not set`);
  return value;
}

/** Returns the verifier of the deployed functions. It refuses the tokens of a store whose settings are incomplete. */
export function createStoreVerifier(settings: Settings): PurchaseVerifier {
  const acceptsTestPurchases = settings.ACCEPT_STORE_TEST_PURCHASES === 'true';
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

  function selectVerifier(purchaseToken: string): PurchaseVerifier {
    const productId = getRequiredSetting(settings, 'PRO_PRODUCT_ID');
    if (SIGNED_TRANSACTION_PATTERN.test(purchaseToken)) {
      return createAppStoreVerifier({
        productId,
        bundleId: getRequiredSetting(settings, 'APP_STORE_BUNDLE_ID'),
        rootCertificate: getRequiredSetting(settings, 'APP_STORE_ROOT_CERTIFICATE'),
        issuerId: getRequiredSetting(settings, 'APP_STORE_ISSUER_ID'),
        keyId: getRequiredSetting(settings, 'APP_STORE_KEY_ID'),
        privateKey: getRequiredSetting(settings, 'APP_STORE_PRIVATE_KEY'),
        apiOrigins: {
          Production: 'https://api.storekit.apple.com',
          Sandbox: acceptsTestPurchases ? 'https://api.storekit-sandbox.apple.com' : undefined,
        },
      });
    }
    return createGooglePlayVerifier({
      productId,
      packageName: getRequiredSetting(settings, 'GOOGLE_PLAY_PACKAGE_NAME'),
      apiOrigin: 'https://androidpublisher.googleapis.com',
      acceptsTestPurchases,
      auth: googleAuth,
    });
  }

  return async (purchaseToken) => selectVerifier(purchaseToken)(purchaseToken);
}
