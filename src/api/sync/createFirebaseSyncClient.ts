import { FirebaseError } from 'firebase/app';
import { signInAnonymously, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod/v3';

import { DELETE_TIMEOUT_S } from '@/domain/sync/limits';
import { SyncError } from '@/domain/sync/SyncError';
import { SECOND_MS } from '@/domain/time/durations';
import type { SyncClient } from '@/services/SyncBackend';
import {
  activateResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  syncErrorDetailsSchema,
} from '@/types/sync';

const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * An error without the server's `details` is transient: the SDK reports a missing connection as `internal`
 * and a failed token refresh as `unauthenticated`.
 */
function throwSyncError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  const details =
    error instanceof FunctionsError ? syncErrorDetailsSchema.safeParse(error.details).data : undefined;
  throw new SyncError(details?.code ?? 'unreachable', error.message, { cause: error });
}

export function createFirebaseSyncClient(auth: Auth, functions: Functions): SyncClient {
  async function callFunction<Response>(
    name: string,
    request: unknown,
    responseSchema: z.ZodType<Response>,
    timeout = REQUEST_TIMEOUT_MS,
  ): Promise<Response> {
    const { data } = await httpsCallable(functions, name, { timeout })(request).catch(throwSyncError);
    const parsed = responseSchema.safeParse(data);
    if (parsed.success) return parsed.data;
    throw new SyncError('updateRequired', `The response of ${name} does not match its schema`, {
      cause: parsed.error,
    });
  }

  async function assertSignedIn(uid: string): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== uid) throw new SyncError('signedOut', `uid "${uid}" is not signed in`);
  }

  return {
    async activate(purchaseToken) {
      await auth.authStateReady();
      if (!auth.currentUser) await signInAnonymously(auth).catch(throwSyncError);
      const { uid, syncEpoch, customToken } = await callFunction(
        'activateSync',
        { purchaseToken },
        activateResponseSchema,
      );
      if (customToken) await signInWithCustomToken(auth, customToken).catch(throwSyncError);
      return { uid, syncEpoch };
    },
    async push(uid, request) {
      await assertSignedIn(uid);
      return callFunction('syncPush', request, pushResponseSchema);
    },
    async pull(uid, request) {
      await assertSignedIn(uid);
      return callFunction('syncPull', request, pullResponseSchema);
    },
    async deleteCloudData(uid) {
      await assertSignedIn(uid);
      await callFunction('deleteCloudData', null, z.unknown(), DELETE_TIMEOUT_S * SECOND_MS);
    },
    signOut: () => signOut(auth),
  };
}
