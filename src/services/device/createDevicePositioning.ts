import * as Location from 'expo-location';

import type { Coordinates } from '@/types/common';

import { type Positioning, PositioningError } from '../Positioning';
import { toPermissionState } from './toPermissionState';

const POSITION_TIMEOUT_MS = 15_000;
const LAST_KNOWN_MAX_AGE_MS = 5 * 60_000;

async function readPosition(): Promise<Coordinates> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // A refresh on return to the foreground must not open Android's location settings dialog.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch (cause) {
    throw new PositioningError('unavailable', { cause });
  }
}

export function createDevicePositioning(): Positioning {
  return {
    getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    // getCurrentPositionAsync has no timeout option.
    getPosition: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new PositioningError('timeout')), POSITION_TIMEOUT_MS);
        readPosition()
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}
