export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
