import type { Clock } from '../clock.ts';

interface Moment {
  realMs: number;
  clockMs: number;
  /** Changes when the clock jumps or the value is expired by hand. */
  era: number;
}

/**
 * A value that is never older than `maxAgeMs`, by the real time and by the server's clock. A read in the second half
 * of that age reloads it in the background, so steady traffic never waits and an idle server runs no queries.
 * When a reload fails, readers get the error as soon as the value is too old.
 */
export class Fresh<Value> {
  private loaded?: { value: Value; startedAt: Moment };
  private loading?: { value: Promise<Value>; startedAt: Moment };
  private expiries = 0;

  constructor(
    private readonly clock: Clock,
    private readonly maxAgeMs: number,
    private readonly load: (previous?: Value) => Promise<Value>,
  ) {}

  async get(): Promise<Value> {
    const age = this.ageOf(this.loaded?.startedAt);
    if (!this.loaded || age >= this.maxAgeMs) return this.reload();
    if (age >= this.maxAgeMs / 2 && !this.loading) this.reload().catch(() => {});
    return this.loaded.value;
  }

  /** Makes the next read wait for a load that starts after this call. */
  expire(): void {
    this.expiries += 1;
  }

  private get era(): number {
    return this.expiries + this.clock.jumps;
  }

  private ageOf(moment: Moment | undefined): number {
    if (moment?.era !== this.era) return Infinity;
    return Math.max(performance.now() - moment.realMs, Math.abs(this.clock.now() - moment.clockMs));
  }

  private reload(): Promise<Value> {
    if (this.loading && this.ageOf(this.loading.startedAt) < this.maxAgeMs) return this.loading.value;

    const startedAt = { realMs: performance.now(), clockMs: this.clock.now(), era: this.era };
    const value = this.load(this.loaded?.value)
      .then((result) => {
        if (!this.loaded || this.loaded.startedAt.realMs <= startedAt.realMs)
          this.loaded = { value: result, startedAt };
        return result;
      })
      .finally(() => {
        if (this.loading?.value === value) this.loading = undefined;
      });
    this.loading = { value, startedAt };
    return value;
  }
}
