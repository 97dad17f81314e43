import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import type { ImportResult } from '#domain/api/imports';
import { auditedStores, recordAudit, type AuditDetails } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit } from '../../db/database.ts';
import { shareTime } from '../../pacing.ts';
import type { OutputTable } from '../../tables/write.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { StoreService } from '../stores/service.ts';
import { STORE_LAYOUT } from './headers.ts';
import { runImport, type Plan } from './job.ts';
import type { ImportJob } from './source.ts';
import { cellOf, flatten, STORE_COLUMNS } from './storeCells.ts';
import { planStores, type PlannedStore } from './storePlan.ts';
import { withoutRepeats } from './storeTexts.ts';

/** Building a statement holds the process, so it is kept small. */
const BATCH = 20;

export class StoreImportService {
  private readonly directory: StoreDirectory;
  private readonly stores: StoreService;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.stores = context.use(StoreService);
  }

  import(job: ImportJob): Promise<ImportResult> {
    return runImport('stores', STORE_LAYOUT, job, async (source): Promise<Plan> => {
      const planned = await planStores(source, await this.directory.readAll());
      const added = planned.filter(({ existing }) => !existing);
      const changed = planned.filter(({ existing, shown }) => existing && shown.length > 0);
      // New stores first, so that the others are locked against edits for as short a time as can be.
      const toSave = [...added, ...changed].map(({ values, existing }) => ({ values, existing }));
      return {
        created: added.length,
        updated: changed.length,
        unchanged: planned.length - added.length - changed.length,
        changes: [...changed, ...added].map(({ values: { code, name }, existing, shown }) => ({
          action: existing ? 'update' : 'create',
          code,
          name,
          values: shown,
        })),
        save: () => this.save(job, toSave),
      };
    });
  }

  private save({ actor, signal, report }: ImportJob, planned: Omit<PlannedStore, 'shown'>[]): Promise<void> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      // Two imports that met the same stores in different orders would deadlock.
      await lockUntilCommit(tx, 'store import');
      const batches = chunk(planned, BATCH);
      const details: Required<Omit<AuditDetails, 'imageKey'>> = { changes: [], storeIds: [] };
      for (const [index, batch] of batches.entries()) {
        await shareTime();
        signal.throwIfAborted();
        report({ phase: 'saving', fraction: index / batches.length });
        for (const [at, store] of (await this.stores.saveMany(tx, batch, actor)).entries()) {
          const { existing } = batch[at]!;
          if (existing)
            details.changes.push(...changesBetween(existing, store, { item: store.code, storeId: store.id }));
          details.storeIds.push(store.id);
        }
      }
      const [changed, added] = partition(planned, 'existing').map((some) =>
        auditedStores(some.map(({ values }) => values)),
      );
      await recordAudit(tx, actor, 'stores_imported', { added: added!, changed: changed! }, details);
    });
  }

  async export(): Promise<OutputTable> {
    const { all } = await this.directory.get();
    function* rows(): Generator<(string | number)[]> {
      for (const store of all) {
        const flat = withoutRepeats(flatten(store));
        yield STORE_COLUMNS.map((column) => cellOf(flat, column));
      }
    }
    return { sheet: 'Stores', header: [...STORE_COLUMNS], rows: rows() };
  }
}
