import type { ServerErrorCode } from '@/types/sync';

/**
 * The server's codes, and those that arise on the device. `unreachable`: no usable response.
 * `signedOut`: the device has no session for the requested uid. `updateRequired`: this build cannot read a response.
 */
export type SyncErrorCode = ServerErrorCode | 'unreachable' | 'signedOut' | 'updateRequired';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function hasSyncErrorCode(error: unknown, codes: readonly SyncErrorCode[]): error is SyncError {
  return error instanceof SyncError && codes.includes(error.code);
}
