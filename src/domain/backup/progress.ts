import { yieldToEventLoop } from '../time/yieldToEventLoop';

/**
 * Reports the completed fraction (0 to 1) of a task. Awaiting it lets the event loop run, and it
 * rejects with `TaskCancelledError` once the task is cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export class TaskCancelledError extends Error {}

/** Shorter than one frame at 60 Hz. */
const TIME_SLICE_MS = 12;

interface ProgressReporterOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  getMonotonicMs: () => number;
}

/** Calls `onProgress` and yields to the event loop at most once per time slice. */
export function createProgressReporter({
  signal,
  onProgress,
  getMonotonicMs,
}: ProgressReporterOptions): ReportProgress {
  let sliceStartMs = -Infinity;
  return async (fraction) => {
    if (!signal.aborted && getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(fraction);
      await yieldToEventLoop();
      sliceStartMs = getMonotonicMs();
    }
    if (signal.aborted) throw new TaskCancelledError('The task was cancelled');
  };
}

/** Maps a subtask's progress to the range from `start` to `end` of its parent task. */
export function scaleProgress(reportProgress: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Returns a function that adds completed units to a count and reports it as a fraction of `totalCount`. */
export function createProgressCounter(
  reportProgress: ReportProgress,
  totalCount: number,
): (count: number) => Promise<void> {
  let completedCount = 0;
  return (count) => {
    completedCount += count;
    return reportProgress(totalCount > 0 ? completedCount / totalCount : 1);
  };
}

const BATCH_SIZE = 25;

/** Splits `items` into batches that are small enough to process between two progress reports. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}
