import { HttpsError, onCall, type CallableOptions, type FunctionsErrorCode } from 'firebase-functions/https';
import type { z } from 'zod/v3';

import { SyncError } from '@/domain/sync/SyncError';
import { syncErrorDetailsSchema, type ServerErrorCode } from '@/types/sync';

const STATUS_BY_CODE: Record<ServerErrorCode, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  notEntitled: 'permission-denied',
  recheckRequired: 'failed-precondition',
  purchaseInvalid: 'permission-denied',
  purchasePending: 'failed-precondition',
  purchaseRevoked: 'permission-denied',
  storeUnreachable: 'unavailable',
  storeNotConfigured: 'failed-precondition',
  epochChanged: 'failed-precondition',
};

/** Bounds the cost of a traffic spike. */
const MAX_INSTANCE_COUNT = 20;

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) => `${['data', ...path].join('.')}: ${message}`,
  );
  throw new SyncError('invalidRequest', problems.join('; '));
}

/** Defines a function whose `handle` receives a validated request and the uid of the verified ID token. */
export function defineCallable<Request, Response>(
  options: CallableOptions,
  requestSchema: z.ZodType<Request>,
  handle: (uid: string, request: Request) => Promise<Response>,
) {
  return onCall(
    { maxInstances: MAX_INSTANCE_COUNT, memory: '512MiB', ...options },
    async ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'The Authorization header must carry an ID token');
      try {
        return await handle(auth.uid, parseRequest(requestSchema, data));
      } catch (error) {
        if (!(error instanceof SyncError)) throw error;
        const details = syncErrorDetailsSchema.parse({ code: error.code });
        throw new HttpsError(STATUS_BY_CODE[details.code], error.message, details);
      }
    },
  );
}
