import type { SyncClient } from '@/services/SyncBackend';

export class SyncAbortedError extends Error {
  constructor() {
    super('The sync run was aborted');
  }
}

/** The Firebase SDK cannot cancel a request, so after `signal` aborts, its response is discarded. */
export function createAbortableClient(client: SyncClient, signal: AbortSignal): SyncClient {
  function send<Response>(request: () => Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) => {
      const rejectAsAborted = () => reject(new SyncAbortedError());
      if (signal.aborted) {
        rejectAsAborted();
        return;
      }
      signal.addEventListener('abort', rejectAsAborted);
      request()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', rejectAsAborted));
    });
  }

  return {
    activate: (purchaseToken) => send(() => client.activate(purchaseToken)),
    push: (uid, request) => send(() => client.push(uid, request)),
    pull: (uid, request) => send(() => client.pull(uid, request)),
    deleteCloudData: (uid) => send(() => client.deleteCloudData(uid)),
    signOut: () => client.signOut(),
  };
}
