import type { PermissionState } from '../PermissionState';

/** Android reports a first refusal with `canAskAgain`, so the dialog can be shown once more. */
export function toPermissionState(response: { granted: boolean; canAskAgain: boolean }): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
