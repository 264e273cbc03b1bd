import type { Coordinates } from '@/types/common';

import type { PermissionState } from './PermissionState';

export type PositioningFailure = 'timeout' | 'unavailable';

export class PositioningError extends Error {
  constructor(
    readonly reason: PositioningFailure,
    options?: ErrorOptions,
  ) {
    super(`Device position request failed: ${reason}`, options);
    this.name = 'PositioningError';
  }
}

export interface Positioning {
  /** Approximate location counts as granted. */
  getPermission(): Promise<PermissionState>;
  /** Shows the system dialog. Resolves to false when the user refuses. */
  requestPermission(): Promise<boolean>;
  /** Requires the permission. Rejects with a `PositioningError`. */
  getPosition(): Promise<Coordinates>;
}
