/** `undetermined` means that the system can still show its permission dialog. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';
