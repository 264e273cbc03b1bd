/** Reads an unsigned integer of `size` bytes. Bytes past the end of `bytes` count as 0. */
export function readUint(bytes: Uint8Array, offset: number, size: number, isLittleEndian = false): number {
  let value = 0;
  for (let index = 0; index < size; index += 1) {
    value = value * 256 + (bytes[offset + (isLittleEndian ? size - 1 - index : index)] ?? 0);
  }
  return value;
}

/** Decodes a short signature or type code, one character per byte. */
export function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  const endOffset = Math.min(offset + length, bytes.length);
  let text = '';
  for (let index = offset; index < endOffset; index += 1) text += String.fromCharCode(bytes[index] ?? 0);
  return text;
}

export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return readLatin1(bytes, offset, signature.length) === signature;
}
