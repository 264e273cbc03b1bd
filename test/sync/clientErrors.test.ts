import { connectFunctionsEmulator } from 'firebase/functions';

import { closeConnections } from './support/closeConnections';
import { createUser } from './support/createUser';
import { LoopbackServer } from './support/LoopbackServer';

const server = new LoopbackServer();

beforeAll(() => server.start());
afterAll(() => Promise.all([server.stop(), closeConnections()]));

it.each([
  ['a closed connection', null, 'unreachable'],
  ["a captive portal's page", { status: 200 }, 'unreachable'],
  ['a failed token refresh', { status: 401, body: { error: { status: 'UNAUTHENTICATED' } } }, 'unreachable'],
  ['a crashed function', { status: 500, body: { error: { status: 'INTERNAL' } } }, 'unreachable'],
  ['a response of another shape', { status: 200, body: { result: { pages: [] } } }, 'updateRequired'],
])('rejects after %s (%j) with %s', async (_, reply, code) => {
  const user = await createUser();
  connectFunctionsEmulator(user.installation.functions, '127.0.0.1', Number(new URL(server.origin).port));
  server.getReply = () => reply;

  await expect(user.pull()).rejects.toMatchObject({ code });
});

it("rejects a request for a uid other than the session's", async () => {
  const { installation, syncEpoch } = await createUser();

  await expect(installation.client.pull('other', { syncEpoch, since: 0 })).rejects.toMatchObject({
    code: 'signedOut',
  });
});
