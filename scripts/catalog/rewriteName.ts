export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** Applies `rules` to `name` in order, then collapses repeated spaces. */
export function rewriteName(name: string, rules: readonly RewriteRule[] = []): string {
  return rules
    .reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), name)
    .replace(/\s+/g, ' ')
    .trim();
}
