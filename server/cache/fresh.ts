import type { Clock } from '../clock.ts';

interface Moment {
  realMs: number;
  clockMs: number;
  /** Changes when the clock jumps or the value is expired by hand. */
  era: number;
}

interface Load<Value> {
  value: Promise<Value>;
  startedAt: Moment;
}

/**
 * A value that is never older than `maxAgeMs`, by the real time and by the server's clock. A read in the second half
 * of that age reloads it in the background, so steady traffic never waits and an idle server runs no queries.
 * When a reload fails, readers get the error as soon as the value is too old.
 */
export class Fresh<Value> {
  private loaded?: Load<Value>;
  private loading?: Load<Value>;
  private expiries = 0;

  constructor(
    private readonly clock: Clock,
    private readonly maxAgeMs: number,
    private readonly load: () => Promise<Value>,
  ) {}

  get(): Promise<Value> {
    const { loaded, loading, maxAgeMs } = this;
    const age = this.ageOf(loaded?.startedAt);
    if (loaded && age < maxAgeMs) {
      if (age >= maxAgeMs / 2 && !loading) this.reload().catch(() => {});
      return loaded.value;
    }
    return loading && this.ageOf(loading.startedAt) < maxAgeMs ? loading.value : this.reload();
  }

  /** Makes the next read wait for a load that starts after this call. */
  expire(): void {
    this.expiries += 1;
  }

  /** Once this is done, reads get nothing older than the call. Until then they get what there is, without waiting. */
  async renew(): Promise<void> {
    await this.reload().catch(() => this.expire());
  }

  private get era(): number {
    return this.expiries + this.clock.jumps;
  }

  private ageOf(moment: Moment | undefined): number {
    if (moment?.era !== this.era) return Infinity;
    return Math.max(performance.now() - moment.realMs, Math.abs(this.clock.now() - moment.clockMs));
  }

  private reload(): Promise<Value> {
    const startedAt = { realMs: performance.now(), clockMs: this.clock.now(), era: this.era };
    const value: Promise<Value> = this.load()
      .then((result) => {
        if (!this.loaded || this.loaded.startedAt.realMs <= startedAt.realMs) this.loaded = { value, startedAt };
        return result;
      })
      .finally(() => {
        if (this.loading?.value === value) this.loading = undefined;
      });
    this.loading = { value, startedAt };
    return value;
  }
}
