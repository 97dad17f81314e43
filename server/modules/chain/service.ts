import isEqual from 'lodash/isEqual.js';
import { Chain, ChainSettings, type ChainUpdate } from '#domain/api/chain';
import { DEFAULT_LANGUAGE, type Language } from '#domain/languages';
import { recordAudit } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { Refusal } from '../../refusals.ts';
import { requireVersion } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import * as queries from './queries.ts';

const UNSET: queries.StoredSettings = {
  name: '',
  supportContact: '',
  stylistLanguage: null,
  minutesPerCut: 12,
  policies: { privacy: {}, terms: {} },
  version: 0,
  updatedBy: null,
};

/** The chain's settings, which are cached under the `stores` topic. */
export class ChainService {
  constructor(private readonly context: Context) {}

  async settings(): Promise<ChainSettings> {
    return ChainSettings.parse((await queries.readSettings(this.context.db)) ?? UNSET);
  }

  async publicSettings(): Promise<Chain> {
    return Chain.parse(await this.settings());
  }

  update(actor: Actor, { version, ...changes }: ChainUpdate): Promise<ChainSettings> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      await lockUntilCommit(tx, 'chain');
      const current = (await queries.readSettings(tx)) ?? UNSET;
      const next = { ...current, ...changes };
      // What is already stored is no conflict.
      if (isEqual(next, current)) return current;
      requireVersion(version, current.version, new Refusal('chain_changed', { by: current.updatedBy }));
      const saved = { ...next, version: current.version + 1, updatedBy: actor.by };
      await queries.saveSettings(tx, saved);
      await recordAudit(tx, actor, 'chain_changed', {}, { changes: changesBetween(current, saved) });
      return saved;
    });
  }

  /** In which a name is given to programs that know only one. */
  async language(db: Database): Promise<Language> {
    return (await queries.readSettings(db))?.stylistLanguage ?? DEFAULT_LANGUAGE;
  }
}
