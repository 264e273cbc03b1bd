import {
  createProgressCounter,
  createProgressReporter,
  scaleProgress,
  TaskCancelledError,
} from '../progress';

function createReporterFixture() {
  const controller = new AbortController();
  const clock = { timeMs: 0 };
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter({
    signal: controller.signal,
    onProgress,
    getMonotonicMs: () => clock.timeMs,
  });
  return { controller, clock, onProgress, reportProgress };
}

describe('createProgressReporter', () => {
  it('publishes once per time slice', async () => {
    const { clock, onProgress, reportProgress } = createReporterFixture();
    await reportProgress(0.1);
    await reportProgress(0.2);
    clock.timeMs += 16;
    await reportProgress(0.3);
    expect(onProgress.mock.calls).toEqual([[0.1], [0.3]]);
  });

  it('lets a pending timer run', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await createReporterFixture().reportProgress(0.1);
    expect(onTimer).toHaveBeenCalled();
  });

  it('rejects after cancellation, even inside a time slice', async () => {
    const { controller, reportProgress } = createReporterFixture();
    await reportProgress(0.1);
    controller.abort();
    await expect(reportProgress(0.2)).rejects.toBeInstanceOf(TaskCancelledError);
  });
});

it('scales a subtask into its range', async () => {
  const reportProgress = jest.fn();
  await scaleProgress(reportProgress, 0.5, 1)(0.5);
  expect(reportProgress).toHaveBeenCalledWith(0.75);
});

it('reports a task without units as complete', async () => {
  const reportProgress = jest.fn();
  await createProgressCounter(reportProgress, 0)(0);
  expect(reportProgress).toHaveBeenCalledWith(1);
});
