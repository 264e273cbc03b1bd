import type { Clock } from '@/services/Clock';

export class FakeClock implements Clock {
  /** `time` null follows the system clock. */
  constructor(
    public time: number | null,
    public timeZone: string,
  ) {}

  now() {
    return this.time ?? Date.now();
  }

  getTimeZone() {
    return this.timeZone;
  }

  advance(durationMs: number) {
    this.time = this.now() + durationMs;
  }
}
