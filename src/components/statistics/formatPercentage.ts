/** Formats a `fraction` from 0 to 1 as "38%". */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
