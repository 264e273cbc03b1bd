import type { PermissionState } from '@/services/PermissionState';
import { type Positioning, PositioningError, type PositioningFailure } from '@/services/Positioning';
import type { Coordinates } from '@/types/common';

export class FakePositioning implements Positioning {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the system dialog. */
  grantsRequest = true;
  /** Lisbon. */
  position: Coordinates = { lat: 38.7223, lon: -9.1393 };
  failure: PositioningFailure | null = null;
  delayMs = 0;
  permissionRequestCount = 0;

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.grantsRequest ? 'granted' : 'denied';
    return this.permission === 'granted';
  }

  async getPosition(): Promise<Coordinates> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.permission !== 'granted') throw new PositioningError('unavailable');
    if (this.failure) throw new PositioningError(this.failure);
    return this.position;
  }
}
