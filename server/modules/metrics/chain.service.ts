import { FEED_PROBLEMS } from '#domain/api/feed';
import { machineConcern } from '#domain/attention';
import type { Context } from '../../context.ts';
import { mapSharingTime } from '../../pacing.ts';
import { OverdueDraws } from '../draws/overdue.service.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { LiveService } from '../waits/live.service.ts';

export const MACHINE_STATES = ['working', 'silent', ...FEED_PROBLEMS] as const;
type MachineState = (typeof MACHINE_STATES)[number];

export interface ChainState {
  /** Of each connected store that is open. */
  machines: MachineState[];
  overdueDraws: number;
}

/** What is the same from every process, since it is read from the database. */
export class ChainStateService {
  private readonly directory: StoreDirectory;
  private readonly live: LiveService;
  private readonly overdue: OverdueDraws;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.live = context.use(LiveService);
    this.overdue = context.use(OverdueDraws);
  }

  async read(): Promise<ChainState> {
    const known = await this.directory.get();
    const counts = await this.live.counts();
    const machines = await mapSharingTime(known.active, (store): MachineState[] => {
      const count = counts.of(store.id);
      if (!count?.heardMs || !this.live.isOpen(known, store)) return [];
      const machine = { isOpen: true, feedHeardAt: new Date(count.heardMs).toISOString(), feedProblem: count.problem };
      return [count.problem ?? (machineConcern(machine, this.context.clock.now()) ? 'silent' : 'working')];
    });
    return { machines: machines.flat(), overdueDraws: (await this.overdue.months()).length };
  }
}
