import { useEffect, useRef, useState } from 'react';

import {
  createProgressReporter,
  type ReportProgress,
  scaleProgress,
  TaskCancelledError,
} from '@/domain/backup/progress';
import { TransferError } from '@/domain/backup/TransferError';
import { FreeLimitError } from '@/domain/records/freeLimits';
import { translateMessage } from '@/i18n';

import { useServices } from '../useServices';

type TaskOutcome<Result> =
  | { status: 'completed'; result: Result }
  | { status: 'cancelled' }
  | { status: 'overLimit'; error: FreeLimitError }
  /** `cause` is null for an error that has no text for the user. */
  | { status: 'failed'; cause: string | null };

/** Runs one cancellable task at a time. Starting another task, or unmounting, cancels the current one. */
export function useProgressTask() {
  const { logError } = useServices();
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function toOutcome(error: unknown): TaskOutcome<never> {
    if (error instanceof TaskCancelledError) return { status: 'cancelled' };
    if (error instanceof FreeLimitError) return { status: 'overLimit', error };
    if (error instanceof TransferError)
      return { status: 'failed', cause: translateMessage(error.userMessage) };
    logError(error);
    return { status: 'failed', cause: null };
  }

  /** The task's progress fills the range from `start` to `end`, so that several tasks can share one bar. */
  async function runTask<Result>(
    task: (reportProgress: ReportProgress) => Promise<Result>,
    { start = 0, end = 1 } = {},
  ): Promise<TaskOutcome<Result>> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showProgress = (fraction: number) => setPercentage(Math.floor(fraction * 100));
    showProgress(start);
    const reportProgress = createProgressReporter({
      signal,
      onProgress: showProgress,
      getMonotonicMs: () => performance.now(),
    });
    const outcome = await task(scaleProgress(reportProgress, start, end)).then(
      (result) => ({ status: 'completed', result }) as const,
      toOutcome,
    );
    return signal.aborted ? { status: 'cancelled' } : outcome;
  }

  return { percentage, runTask, cancelTask: () => controllerRef.current?.abort() };
}
