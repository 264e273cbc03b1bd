import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';

import { createAppStoreVerifier } from '../../functions/src/purchases/createAppStoreVerifier';
import { createCertificateChain, type ChainOptions } from './support/createCertificateChain';
import { LoopbackServer } from './support/LoopbackServer';

jest.mock('firebase-functions/logger');

const TRANSACTION = {
  transactionId: '2001',
  originalTransactionId: '1001',
  appTransactionId: '501',
  bundleId: 'app.fieldstop',
  productId: 'pro',
  type: 'Non-Consumable',
  environment: 'Production',
  inAppOwnershipType: 'PURCHASED',
  signedDate: Date.parse('2021-06-01'),
};
const INVALID_ERROR = { code: 'purchaseInvalid' };

const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const server = new LoopbackServer();
let chain: Awaited<ReturnType<typeof createCertificateChain>>;

function verifyToken(purchaseToken: string) {
  return createAppStoreVerifier({
    bundleId: 'app.fieldstop',
    productId: 'pro',
    rootCertificate: chain.rootCertificate,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    apiOrigins: { Production: server.origin },
  })(purchaseToken);
}

async function verifyTransaction(overrides: object = {}) {
  return verifyToken(await chain.signPayload({ ...TRANSACTION, ...overrides }));
}

async function setCurrentTransaction(overrides: object = {}) {
  const signedTransactionInfo = await chain.signPayload({ ...TRANSACTION, ...overrides });
  server.getReply = () => ({ status: 200, body: { signedTransactionInfo } });
}

beforeAll(() => server.start());
afterAll(() => server.stop());

beforeEach(async () => {
  server.requests = [];
  chain = await createCertificateChain();
  await setCurrentTransaction();
});

describe('the signed transaction', () => {
  it('is active when its certificates were valid at signedDate', async () => {
    expect(await verifyTransaction()).toEqual({ purchaseId: 'appStore:Production:1001', status: 'active' });
  });

  it('is revoked when it has a revocationDate', async () => {
    expect(await verifyTransaction({ revocationDate: 1 })).toMatchObject({ status: 'revoked' });
  });

  it.each([
    { bundleId: 'app.other' },
    { productId: 'other' },
    { type: 'Consumable' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { signedDate: Date.parse('2019-06-01') },
    { signedDate: Date.parse('2022-06-01') },
    { inAppOwnershipType: 'FAMILY_SHARED', appTransactionId: undefined },
  ])('is refused with %j', async (overrides) => {
    await expect(verifyTransaction(overrides)).rejects.toMatchObject(INVALID_ERROR);
  });

  it('is refused when its payload was changed', async () => {
    const [header, , signature] = (await chain.signPayload(TRANSACTION)).split('.');
    const payload = Buffer.from(JSON.stringify({ ...TRANSACTION, originalTransactionId: '9' })).toString(
      'base64url',
    );

    await expect(verifyToken(`${header}.${payload}.${signature}`)).rejects.toMatchObject(INVALID_ERROR);
  });

  it('is refused when it is not a JWS', async () => {
    await expect(verifyToken('eyJ.text.text')).rejects.toMatchObject(INVALID_ERROR);
  });
});

describe('the certificate chain', () => {
  it.each([0, 1, 2])(
    'is refused when it is foreign apart from its last %i certificates',
    async (genuineCount) => {
      const foreignChain = await createCertificateChain();
      const splitIndex = 3 - genuineCount;
      const x5c = [
        ...foreignChain.certificates.slice(0, splitIndex),
        ...chain.certificates.slice(splitIndex),
      ];

      await expect(verifyToken(await foreignChain.signPayload(TRANSACTION, x5c))).rejects.toMatchObject(
        INVALID_ERROR,
      );
    },
  );

  it('is refused with two certificates', async () => {
    const purchaseToken = await chain.signPayload(TRANSACTION, chain.certificates.slice(0, 2));

    await expect(verifyToken(purchaseToken)).rejects.toMatchObject(INVALID_ERROR);
  });

  it.each<ChainOptions>([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }, { isIntermediateCa: false }])(
    'is refused with %j',
    async (options) => {
      chain = await createCertificateChain(options);

      await expect(verifyTransaction()).rejects.toMatchObject(INVALID_ERROR);
    },
  );
});

describe('the purchaseId', () => {
  it('is the same for a restored transaction', async () => {
    const [original, restored] = await Promise.all([
      verifyTransaction(),
      verifyTransaction({ transactionId: '2002' }),
    ]);

    expect(restored.purchaseId).toBe(original.purchaseId);
  });

  it('differs between the purchaser and each family member', async () => {
    const purchases = await Promise.all([
      verifyTransaction(),
      verifyTransaction({ inAppOwnershipType: 'FAMILY_SHARED' }),
      verifyTransaction({ inAppOwnershipType: 'FAMILY_SHARED', appTransactionId: '502' }),
    ]);

    expect(new Set(purchases.map(({ purchaseId }) => purchaseId)).size).toBe(3);
  });
});

describe('the server API', () => {
  it('is asked for the transaction with a signed token', async () => {
    await verifyTransaction();

    const [request] = server.requests;
    const apiToken = String(request?.headers.authorization).replace('Bearer ', '');
    expect(request?.url).toBe('/inApps/v1/transactions/2001');
    expect(await jwtVerify(apiToken, apiKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key-id' },
      payload: { iss: 'issuer-id', aud: 'appstoreconnect-v1', bid: 'app.fieldstop' },
    });
  });

  it('reveals a refund that the stored transaction lacks', async () => {
    await setCurrentTransaction({ revocationDate: 1 });

    expect(await verifyTransaction()).toMatchObject({ status: 'revoked' });
  });

  it('refuses a transaction that it does not know', async () => {
    server.getReply = () => ({ status: 404 });

    await expect(verifyTransaction()).rejects.toMatchObject(INVALID_ERROR);
  });

  it.each([
    null,
    { status: 401 },
    { status: 500 },
    { status: 200, body: { signedTransactionInfo: 'unsigned' } },
  ])('leaves the status unknown after the reply %j', async (reply) => {
    server.getReply = () => reply;

    expect(await verifyTransaction()).toMatchObject({ status: 'unknown' });
  });
});
