interface Version {
  updatedAt: number;
  record: object | null;
}

/**
 * Orders two versions of one record; positive when `left` wins. The later `updatedAt` wins. On a tie a
 * record wins over a tombstone, then the greater JSON text wins, so every device picks the same version.
 */
export function compareVersions(left: Version, right: Version): number {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt - right.updatedAt;
  const leftText = left.record ? JSON.stringify(left.record) : '';
  const rightText = right.record ? JSON.stringify(right.record) : '';
  if (leftText === rightText) return 0;
  return leftText > rightText ? 1 : -1;
}

/** `updatedAt` increases with every edit, even when the clock was set back. */
export function getNextUpdatedAt(now: number, previousUpdatedAt: number): number {
  return Math.max(now, previousUpdatedAt + 1);
}
