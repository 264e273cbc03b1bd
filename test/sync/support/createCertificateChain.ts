import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

export interface ChainOptions {
  leafOid?: string;
  intermediateOid?: string;
  isIntermediateCa?: boolean;
}

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; keys: CryptoKeyPair },
) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2022-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { subject, keys, base64: certificate.toString('base64') };
}

/** Generates a chain of the App Store's shape, valid in 2020 and 2021. */
export async function createCertificateChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateCa = true,
}: ChainOptions = {}) {
  const root = await issueCertificate('CN=Test root', [new BasicConstraintsExtension(true)]);
  const intermediate = await issueCertificate(
    'CN=Test intermediate',
    [new BasicConstraintsExtension(isIntermediateCa), new Extension(intermediateOid, false, DER_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test leaf',
    [new Extension(leafOid, false, DER_NULL)],
    intermediate,
  );
  const certificates = [leaf.base64, intermediate.base64, root.base64];

  return {
    certificates,
    rootCertificate: root.base64,
    signPayload: (payload: object, x5c = certificates) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
