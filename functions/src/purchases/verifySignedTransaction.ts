// @peculiar/x509 requires this polyfill to load first.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importSPKI } from 'jose';
import { z } from 'zod/v3';

import { SyncError } from '@/domain/sync/SyncError';

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appTransactionId: z.string().optional(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  inAppOwnershipType: z.enum(['PURCHASED', 'FAMILY_SHARED']),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

export type AppStoreTransaction = z.infer<typeof transactionSchema>;

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true }))
  );
}

async function verifyAndDecode(jws: string, root: X509Certificate): Promise<AppStoreTransaction> {
  // The root in x5c is ignored: only the configured one is trusted.
  const [leafText, intermediateText] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const leaf = new X509Certificate(leafText);
  const intermediate = new X509Certificate(intermediateText);
  if (!(await isIssuedBy(leaf, intermediate)) || !(await isIssuedBy(intermediate, root))) {
    throw new SyncError('purchaseInvalid', 'x5c does not chain to the configured root certificate');
  }
  if (!leaf.getExtension(LEAF_OID) || !intermediate.getExtension(INTERMEDIATE_OID)) {
    throw new SyncError('purchaseInvalid', 'x5c lacks the App Store certificate extensions');
  }

  const publicKey = await importSPKI(leaf.publicKey.toString('pem'), 'ES256');
  const { payload } = await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  const signedDate = new Date(transaction.signedDate);
  if (
    [leaf, intermediate, root].some(
      ({ notBefore, notAfter }) => signedDate < notBefore || signedDate > notAfter,
    )
  ) {
    throw new SyncError('purchaseInvalid', 'A certificate was not valid at signedDate');
  }
  return transaction;
}

/** Verifies an App Store JWS against `rootCertificate` (PEM or base64 DER), or rejects with `purchaseInvalid`. */
export async function verifySignedTransaction(
  jws: string,
  rootCertificate: string,
): Promise<AppStoreTransaction> {
  const root = new X509Certificate(rootCertificate);
  try {
    return await verifyAndDecode(jws, root);
  } catch (error) {
    if (error instanceof SyncError) throw error;
    throw new SyncError('purchaseInvalid', 'The signed transaction is malformed or its signature is wrong', {
      cause: error,
    });
  }
}
