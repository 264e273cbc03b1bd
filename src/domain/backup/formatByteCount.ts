const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** Formats in decimal units, as iOS and Android do: `840 kB`, `1.2 GB`. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
