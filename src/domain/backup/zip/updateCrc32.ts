const REVERSED_POLYNOMIAL = 0xedb88320;

/** Each table maps a value to the CRC register after 1, 2 or 4 bytes are shifted out of it. */
interface CrcTables {
  after1Byte: Int32Array;
  after2Bytes: Int32Array;
  after4Bytes: Int32Array;
}

let cachedTables: CrcTables | undefined;

function createTables(): CrcTables {
  const after1Byte = new Int32Array(0x100).map((_, value) => {
    let register = value;
    for (let bit = 0; bit < 8; bit += 1) {
      register = register & 1 ? REVERSED_POLYNOMIAL ^ (register >>> 1) : register >>> 1;
    }
    return register;
  });
  const after2Bytes = new Int32Array(0x10000);
  for (let value = 0; value < 0x10000; value += 1) {
    const register = (after1Byte[value & 0xff] ?? 0) ^ (value >>> 8);
    after2Bytes[value] = (after1Byte[register & 0xff] ?? 0) ^ (register >>> 8);
  }
  const after4Bytes = after2Bytes.map(
    (register) => (after2Bytes[register & 0xffff] ?? 0) ^ (register >>> 16),
  );
  return { after1Byte, after2Bytes, after4Bytes };
}

/**
 * Extends the CRC-32 `crc` (0 at the start) with `bytes`. This loop bounds the speed of a backup, and
 * Hermes interprets it, so it consumes a little-endian 32-bit word per iteration.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  cachedTables ??= createTables();
  const { after1Byte, after2Bytes, after4Bytes } = cachedTables;
  const wordCount = bytes.length >>> 2;
  // The copy aligns the words.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let register = ~crc;
  for (let wordIndex = 0; wordIndex < wordCount; wordIndex += 1) {
    // Every index is in range by construction, and `?? 0` would cost 30 % here.
    register ^= words[wordIndex] as number;
    register = (after4Bytes[register & 0xffff] as number) ^ (after2Bytes[register >>> 16] as number);
  }
  for (const byte of bytes.subarray(wordCount * 4)) {
    register = (after1Byte[(register ^ byte) & 0xff] ?? 0) ^ (register >>> 8);
  }
  return ~register >>> 0;
}
