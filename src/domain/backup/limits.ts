import { formatByteCount } from './formatByteCount';
import { TransferError } from './TransferError';

/** Export enforces the same limits as restore, so that every export can be restored. */
const MAX_BYTE_LENGTHS = { records: 100e6, image: 500e6, archive: 128e9 };

/** Length of one record's JSON. Android cannot read a row above 2 MB, and a character takes up to 3 bytes. */
export const MAX_RECORD_LENGTH = 600_000;

export function assertWithinSizeLimit(subject: keyof typeof MAX_BYTE_LENGTHS, byteLength: number): void {
  if (byteLength <= MAX_BYTE_LENGTHS[subject]) return;
  throw new TransferError({
    key: `dataTransfer.error.tooLarge.${subject}`,
    params: { limit: formatByteCount(MAX_BYTE_LENGTHS[subject]) },
  });
}

export function assertFreeSpace(requiredBytes: number, freeBytes: number): void {
  if (requiredBytes <= freeBytes) return;
  throw new TransferError({
    key: 'dataTransfer.error.noSpace',
    params: { required: formatByteCount(requiredBytes), free: formatByteCount(freeBytes) },
  });
}
