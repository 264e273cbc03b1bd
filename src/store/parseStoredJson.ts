/** Returns the object that `text` encodes, or null when `text` is absent or not a JSON object. */
export function parseStoredJson(text: string | null): object | null {
  try {
    const value: unknown = JSON.parse(text ?? 'null');
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}
