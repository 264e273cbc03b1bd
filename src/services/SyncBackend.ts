import type { PullRequest, PullResponse, PushRequest, PushResponse } from '@/types/sync';

/** The sync functions and the session that calls them. Methods reject with `SyncError`. */
export interface SyncClient {
  /** Has the server verify `purchaseToken`, then signs in as the uid that owns the purchase's data. */
  activate(purchaseToken: string): Promise<{ uid: string; syncEpoch: number }>;
  /** This and the next two methods reject with `signedOut`, sending nothing, unless `uid` is signed in. */
  push(uid: string, request: PushRequest): Promise<PushResponse>;
  pull(uid: string, request: PullRequest): Promise<PullResponse>;
  deleteCloudData(uid: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface SyncBackend {
  /** False in a build that has no Firebase project. */
  readonly isConfigured: boolean;
  /** Evaluates the Firebase SDK. Nothing is loaded or sent before this call. */
  loadClient(): Promise<SyncClient>;
}
