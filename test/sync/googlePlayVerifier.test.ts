import { warn } from 'firebase-functions/logger';
import { OAuth2Client } from 'google-auth-library';

import { createGooglePlayVerifier } from '../../functions/src/purchases/createGooglePlayVerifier';
import { LoopbackServer } from './support/LoopbackServer';

jest.mock('firebase-functions/logger');

const PURCHASE_TOKEN = 'abcdef.AO-J1Ox_secret';
const PURCHASE_PATH = `/androidpublisher/v3/applications/app.fieldstop/purchases/products/pro/tokens/${PURCHASE_TOKEN}`;
const INVALID_ERROR = { code: 'purchaseInvalid' };

const server = new LoopbackServer();

function verifyToken(purchaseToken = PURCHASE_TOKEN, acceptsTestPurchases = false) {
  const auth = new OAuth2Client({ credentials: { access_token: 'access-token' } });
  const config = {
    packageName: 'app.fieldstop',
    productId: 'pro',
    apiOrigin: server.origin,
    acceptsTestPurchases,
    auth,
  };
  return createGooglePlayVerifier(config)(purchaseToken);
}

function setPurchase(overrides: object, acknowledgeStatus = 204) {
  const body = {
    purchaseState: 0,
    acknowledgementState: 1,
    purchaseTimeMillis: '1800000000000',
    ...overrides,
  };
  server.getReply = ({ method }) =>
    method === 'POST' ? { status: acknowledgeStatus } : { status: 200, body };
}

function getRequestLines() {
  return server.requests.map(({ method, url }) => `${method} ${url}`);
}

beforeAll(() => server.start());
afterAll(() => server.stop());

beforeEach(() => {
  server.requests = [];
  jest.mocked(warn).mockClear();
  setPurchase({});
});

it("asks for the purchase with the service account's token", async () => {
  await verifyToken();

  expect(server.requests.map(({ url, headers }) => [url, headers.authorization])).toEqual([
    [PURCHASE_PATH, 'Bearer access-token'],
  ]);
});

it.each([
  [0, 'active'],
  [1, 'revoked'],
  [2, 'pending'],
])('maps purchaseState %i to %s', async (purchaseState, status) => {
  setPurchase({ purchaseState });

  expect(await verifyToken()).toEqual({ purchaseId: `googlePlay:${PURCHASE_TOKEN}`, status });
});

it('acknowledges an unacknowledged purchase', async () => {
  setPurchase({ acknowledgementState: 0 });

  await verifyToken();

  expect(getRequestLines()).toEqual([`GET ${PURCHASE_PATH}`, `POST ${PURCHASE_PATH}:acknowledge`]);
});

it('does not acknowledge a pending purchase', async () => {
  setPurchase({ purchaseState: 2, acknowledgementState: 0 });

  await verifyToken();

  expect(getRequestLines()).toEqual([`GET ${PURCHASE_PATH}`]);
});

it('leaves the status unknown when the acknowledgement fails', async () => {
  setPurchase({ acknowledgementState: 0 }, 503);

  expect(await verifyToken()).toMatchObject({ status: 'unknown' });
});

it.each([{ productId: 'other' }, { purchaseType: 0 }])('refuses a purchase with %j', async (overrides) => {
  setPurchase(overrides);

  await expect(verifyToken()).rejects.toMatchObject(INVALID_ERROR);
});

it("accepts a licence tester's purchase when configured to", async () => {
  setPurchase({ purchaseType: 0 });

  expect(await verifyToken(PURCHASE_TOKEN, true)).toMatchObject({ status: 'active' });
});

it('accepts a purchase made with a promo code', async () => {
  setPurchase({ purchaseType: 1 });

  expect(await verifyToken()).toMatchObject({ status: 'active' });
});

it.each([400, 404, 410])('refuses a token that gets HTTP %i', async (status) => {
  server.getReply = () => ({ status });

  await expect(verifyToken()).rejects.toMatchObject(INVALID_ERROR);
});

it.each(['..', 'a/b', 'a?b', 'test-purchase:default'])(
  'refuses the token "%s" without a request',
  async (purchaseToken) => {
    await expect(verifyToken(purchaseToken)).rejects.toMatchObject(INVALID_ERROR);
    expect(server.requests).toHaveLength(0);
  },
);

it.each([null, { status: 403 }, { status: 503 }, { status: 200, body: {} }])(
  'leaves the status unknown after the reply %j',
  async (reply) => {
    server.getReply = () => reply;

    expect(await verifyToken()).toMatchObject({ status: 'unknown' });
  },
);

it('logs a failure without the token', async () => {
  server.getReply = () => ({ status: 503, body: { message: PURCHASE_TOKEN } });

  await verifyToken();

  expect(jest.mocked(warn).mock.calls).toEqual([[expect.any(String), { store: 'googlePlay', cause: 503 }]]);
});
