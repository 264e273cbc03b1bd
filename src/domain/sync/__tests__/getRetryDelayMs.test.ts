import { getRetryDelayMs } from '../getRetryDelayMs';

it('doubles with each failure', () => {
  expect([1, 2, 3].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([4000, 8000, 16_000]);
});

it('stays between 7.5 and 15 minutes after many failures', () => {
  expect([getRetryDelayMs(5000, 0), getRetryDelayMs(5000, 1)]).toEqual([450_000, 900_000]);
});
