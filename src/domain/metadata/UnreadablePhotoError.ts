export type UnreadablePhotoReason = 'empty' | 'truncated' | 'unsupported';

const DESCRIPTIONS: Record<UnreadablePhotoReason, string> = {
  empty: 'The file is empty',
  truncated: 'The metadata extends past the end of the file',
  unsupported: 'The file signature matches no supported image format',
};

export class UnreadablePhotoError extends Error {
  override name = 'UnreadablePhotoError';

  constructor(
    readonly reason: UnreadablePhotoReason,
    byteLength: number,
  ) {
    super(`${DESCRIPTIONS[reason]} (byteLength ${byteLength})`);
  }
}
