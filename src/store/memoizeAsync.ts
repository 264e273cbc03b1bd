/** Returns a function that calls `load` once and shares its result. After a rejection it calls `load` again. */
export function memoizeAsync<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
