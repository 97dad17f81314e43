/** The time that every business rule reads. Token expiry and timeouts use the real time instead. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** How often the clock has been set. Whatever was cached before a jump is out of date. */
  readonly jumps: number;
}

export const systemClock: Clock = { now: () => Date.now(), jumps: 0 };

/** A clock that can be set, forward or back, and then runs on with its source. */
export class AdjustableClock implements Clock {
  jumps = 0;
  private offsetMs = 0;

  constructor(private readonly source: () => number = Date.now) {}

  now(): number {
    return this.source() + this.offsetMs;
  }

  set(time: number | string | Date): void {
    this.offsetMs = new Date(time).getTime() - this.source();
    this.jumps += 1;
  }

  /** Lets time pass, as opposed to jumping. */
  advance(ms: number): void {
    this.offsetMs += ms;
  }
}
