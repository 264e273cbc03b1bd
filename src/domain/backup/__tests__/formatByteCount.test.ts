import { formatByteCount } from '../formatByteCount';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [1240, '1.2 kB'],
  [999_700, '1 MB'],
  [84_300_000, '84 MB'],
  [128e9, '128 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
