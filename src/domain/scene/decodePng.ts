import { unzlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const IDAT_CHUNK_TYPE = 0x49444154;
/** Greyscale, RGB, greyscale with alpha, RGBA. */
const CHANNEL_COUNT_BY_COLOR_TYPE: Record<number, number> = { 0: 1, 2: 3, 4: 2, 6: 4 };
const FILTER = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

function readCompressedData(file: Uint8Array, view: DataView): Uint8Array {
  const compressedData = new Uint8Array(file.length);
  let byteCount = 0;
  for (let offset = SIGNATURE.length; offset + 12 <= file.length;) {
    const chunkLength = view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      const chunk = file.subarray(offset + 8, offset + 8 + chunkLength);
      compressedData.set(chunk, byteCount);
      byteCount += chunk.length;
    }
    offset += chunkLength + 12;
  }
  return compressedData.subarray(0, byteCount);
}

/**
 * Reverses the row filters of one channel into `pixels[channelIndex]`, `pixels[channelIndex + 3]`, ...
 * A filter only combines bytes at the same offset within a pixel, so alpha and the low byte of a 16-bit
 * sample are never decoded.
 */
function unfilterChannel(
  rows: Uint8Array,
  layout: { width: number; height: number; bytesPerPixel: number; sampleOffset: number },
  pixels: Uint8Array,
  channelIndex: number,
): void {
  const { width, height, bytesPerPixel, sampleOffset } = layout;
  const previousRow = new Uint8Array(width);
  let targetIndex = channelIndex;
  for (let y = 0; y < height; y++) {
    const rowOffset = y * (width * bytesPerPixel + 1);
    const filter = rows[rowOffset] ?? FILTER.none;
    if (filter > FILTER.paeth) throw new Error(`PNG row ${y} has unknown filter type ${filter}`);
    const isPaeth = filter === FILTER.paeth;
    // The other filters predict a weighted mean of the left and upper samples, in halves.
    const leftWeight = filter === FILTER.sub ? 2 : filter === FILTER.average ? 1 : 0;
    const upperWeight = filter === FILTER.up ? 2 : filter === FILTER.average ? 1 : 0;
    let sourceIndex = rowOffset + 1 + sampleOffset;
    let left = 0;
    let upperLeft = 0;
    for (let x = 0; x < width; x++, sourceIndex += bytesPerPixel, targetIndex += 3) {
      const upper = previousRow[x] ?? 0;
      let prediction: number;
      if (isPaeth) {
        // Squared distances avoid three Math.abs calls per sample, which dominate without a JIT.
        const leftError = upper - upperLeft;
        const upperError = left - upperLeft;
        const leftDistance = leftError * leftError;
        const upperDistance = upperError * upperError;
        const cornerDistance = (leftError + upperError) * (leftError + upperError);
        if (leftDistance <= upperDistance && leftDistance <= cornerDistance) prediction = left;
        else prediction = upperDistance <= cornerDistance ? upper : upperLeft;
      } else {
        prediction = (left * leftWeight + upper * upperWeight) >> 1;
      }
      left = ((rows[sourceIndex] ?? 0) + prediction) & 0xff;
      upperLeft = upper;
      previousRow[x] = left;
      pixels[targetIndex] = left;
    }
  }
}

/**
 * Decodes the PNG files that iOS and Android write (8 or 16 bits, no palette, not interlaced) to 8-bit RGB.
 * Without a JIT, this is several times faster than decoding a JPEG of the same size.
 */
export function decodePng(file: Uint8Array): {
  width: number;
  height: number;
  pixels: Uint8Array<ArrayBuffer>;
} {
  if (!SIGNATURE.every((byte, index) => file[index] === byte)) throw new Error('file has no PNG signature');
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const [bitDepth, colorType, interlaceMethod] = [view.getUint8(24), view.getUint8(25), view.getUint8(28)];
  const channelCount = CHANNEL_COUNT_BY_COLOR_TYPE[colorType];
  if (channelCount === undefined || bitDepth < 8 || interlaceMethod !== 0) {
    throw new Error(
      `Unsupported PNG: colorType ${colorType}, bitDepth ${bitDepth}, interlaceMethod ${interlaceMethod}`,
    );
  }

  const bytesPerSample = bitDepth / 8;
  const bytesPerPixel = channelCount * bytesPerSample;
  const expectedByteCount = height * (width * bytesPerPixel + 1);
  const rows = unzlibSync(readCompressedData(file, view), { out: new Uint8Array(expectedByteCount) });
  if (rows.length !== expectedByteCount) {
    throw new Error(`PNG image data has ${rows.length} bytes, expected ${expectedByteCount}`);
  }

  const pixels = new Uint8Array(width * height * 3);
  for (const channelIndex of [0, 1, 2]) {
    const sampleOffset = channelCount < 3 ? 0 : channelIndex * bytesPerSample;
    unfilterChannel(rows, { width, height, bytesPerPixel, sampleOffset }, pixels, channelIndex);
  }
  return { width, height, pixels };
}
