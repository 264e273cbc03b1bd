/** Extracts RGB from 8-bit pixels whose byte order is `pixelFormat`, such as 'BGRA' or 'XRGB'. */
export function convertToRgb(source: ArrayLike<number>, pixelFormat: string): Uint8Array<ArrayBuffer> {
  if (!/^[AX]?(RGB|BGR)[AX]?$/.test(pixelFormat))
    throw new RangeError(`Unsupported pixelFormat "${pixelFormat}"`);
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const bytesPerPixel = pixelFormat.length;
  const byteCount = source.length;
  const pixels = new Uint8Array((byteCount / bytesPerPixel) * 3);
  for (let sourceIndex = 0, targetIndex = 0; sourceIndex < byteCount; sourceIndex += bytesPerPixel) {
    pixels[targetIndex++] = source[sourceIndex + redOffset] ?? 0;
    pixels[targetIndex++] = source[sourceIndex + greenOffset] ?? 0;
    pixels[targetIndex++] = source[sourceIndex + blueOffset] ?? 0;
  }
  return pixels;
}
