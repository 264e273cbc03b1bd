import { readFileSync } from 'node:fs';

import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const OWNED_PATHS = ['users/owner', 'users/owner/records/gear-1', 'entitlements/owner'];
const SERVER_ONLY_PATHS = ['purchases/hash', 'roles/owner'];
const ALL_PATHS = [...OWNED_PATHS, ...SERVER_ONLY_PATHS];

let environment: RulesTestEnvironment;

function getClientFirestore(uid: string | null) {
  return (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore();
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-fieldstop-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(ALL_PATHS.map((path) => firestore.doc(path).set({ uid: 'owner' })));
  });
});

afterAll(() => environment.cleanup());

describe('the owner', () => {
  it.each(OWNED_PATHS)('reads %s', async (path) => {
    expect((await getClientFirestore('owner').doc(path).get()).data()).toEqual({ uid: 'owner' });
  });

  it.each(SERVER_ONLY_PATHS)('cannot read %s', async (path) => {
    await assertFails(getClientFirestore('owner').doc(path).get());
  });
});

describe.each([
  ['a signed-out client', null],
  ['another user', 'other'],
])('%s', (_, uid) => {
  it.each(ALL_PATHS)('cannot read %s', async (path) => {
    await assertFails(getClientFirestore(uid).doc(path).get());
  });

  it.each(['users', 'users/owner/records', 'entitlements', 'purchases'])('cannot list %s', async (path) => {
    await assertFails(getClientFirestore(uid).collection(path).get());
  });

  it('cannot query the records of all users', async () => {
    await assertFails(getClientFirestore(uid).collectionGroup('records').get());
  });
});

describe.each([null, 'other', 'owner'])('the client with uid %s', (uid) => {
  it.each(ALL_PATHS)('cannot update %s', async (path) => {
    await assertFails(getClientFirestore(uid).doc(path).update({ isActive: true }));
  });

  it.each(ALL_PATHS)('cannot delete %s', async (path) => {
    await assertFails(getClientFirestore(uid).doc(path).delete());
  });

  it.each(['entitlements/other', 'purchases/new', 'roles/other', 'users/other', 'users/owner/records/new'])(
    'cannot create %s',
    async (path) => {
      await assertFails(getClientFirestore(uid).doc(path).set({ isActive: true, role: 'admin' }));
    },
  );
});
