import { warn } from 'firebase-functions/logger';

/** Logs no error message, because those of HTTP clients quote the URL and with it the purchase token. */
export function logStoreFailure(store: 'appStore' | 'googlePlay', cause: unknown): void {
  warn('The store gave no usable answer', { store, cause: cause instanceof Error ? cause.name : cause });
}
