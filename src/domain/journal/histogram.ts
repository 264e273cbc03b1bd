export interface HistogramBin {
  /** The value that the bin is named after. */
  value: number;
  count: number;
}

interface Histogram {
  bins: HistogramBin[];
  add(value: number): void;
}

/** Counts each value in the nearest of the ascending `binValues`, measured in stops. The end bins are open. */
export function createHistogram(binValues: readonly number[]): Histogram {
  const bins = binValues.map((value, index) => ({
    value,
    count: 0,
    upperBound: Math.sqrt(value * (binValues[index + 1] ?? Infinity)),
  }));
  // Photos repeat few distinct values.
  const binsByValue = new Map<number, HistogramBin | undefined>();
  return {
    bins,
    add(value) {
      let bin = binsByValue.get(value);
      if (!bin) {
        bin = bins.find(({ upperBound }) => value < upperBound);
        binsByValue.set(value, bin);
      }
      if (bin) bin.count += 1;
    },
  };
}
