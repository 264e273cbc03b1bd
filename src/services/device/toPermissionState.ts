import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../PermissionState';

/**
 * Android reports a first refusal with `canAskAgain`, so its dialog can be shown once more. Android 13
 * reports `granted: true` with `status: 'denied'` when the app's notifications are disabled in the settings.
 */
export function toPermissionState({ status, granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
