import union from 'lodash/union.js';
import type { Operator, OperatorList, RoleHolder, RoleInput } from '#domain/api/operators';
import { recordAudit, type AuditDetails } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { invalidField, Refusal } from '../../refusals.ts';
import { requireVersion, versionOf } from '../../versions.ts';
import { confirmRole, doOnce, type Actor } from '../../writes.ts';
import * as queries from './queries.ts';

const holderOf = (operator: Operator): RoleHolder => ({ ...operator, version: versionOf(operator) });

/** What Activity shows of a change of role. */
async function detailsOf(tx: Database, before?: Operator, after?: Operator): Promise<AuditDetails> {
  const describe = async (operator?: Operator): Promise<object | undefined> =>
    operator && {
      role: operator.role,
      storeCodes: operator.role === 'staff' ? await queries.codesOfStores(tx, operator.storeIds) : null,
    };
  return {
    changes: changesBetween(await describe(before), await describe(after)),
    storeIds: union(before?.storeIds, after?.storeIds),
  };
}

export class OperatorService {
  private readonly byEmail: (email: string) => Promise<Operator[]>;

  constructor(private readonly context: Context) {
    this.byEmail = queries.operatorsByEmail(context.db);
  }

  /** Asks the database each time, so that a revocation holds at once in every process. */
  async find(email: string): Promise<Operator | undefined> {
    return (await this.byEmail(email))[0];
  }

  async list(): Promise<OperatorList> {
    return { operators: (await queries.allOperators(this.context.db)).map(holderOf) };
  }

  /** Makes the addresses of the settings admins while there is none. From then on admins grant and revoke roles. */
  async appointFirstAdmins(): Promise<void> {
    const { db, adminEmails } = this.context;
    if (await queries.hasAdmin(db)) return;
    for (const email of adminEmails) {
      await queries.saveOperator(db, { email: email.toLowerCase(), role: 'admin', storeIds: [] });
    }
  }

  grant(actor: Actor, email: string, input: RoleInput): Promise<RoleHolder> {
    const { role, version } = input;
    const storeIds = role === 'staff' ? [...new Set(input.storeIds.map((id) => id.toLowerCase()))] : [];
    return this.changeRoles(actor, async (tx) => {
      const before = await queries.findOperator(tx, email);
      const after = { email, role, storeIds };
      const storeCodes = await queries.codesOfStores(tx, storeIds);
      if (storeCodes.length < storeIds.length) {
        throw invalidField('storeIds', 'One of these stores does not exist', { reason: 'unknown_id' });
      }
      requireVersion(version, versionOf(before));
      await queries.saveOperator(tx, after);
      const details = await detailsOf(tx, before, after);
      if (role === 'admin') await recordAudit(tx, actor, 'admin_granted', { email }, details);
      else await recordAudit(tx, actor, 'staff_granted', { email, storeCodes }, details);
      return holderOf(after);
    });
  }

  revoke(actor: Actor, email: string, version?: number): Promise<void> {
    return this.changeRoles(actor, async (tx) => {
      const revoked = await queries.deleteOperator(tx, email);
      if (!revoked) throw new Refusal('not_found', { what: 'operator' });
      requireVersion(version, versionOf(revoked));
      await recordAudit(tx, actor, 'role_revoked', { email, role: revoked.role }, await detailsOf(tx, revoked));
    });
  }

  /**
   * Role changes take turns, or two admins could revoke each other at the same instant. Unlike in `Writes.commit`,
   * the actor's role is checked first, since the change may be to their own.
   */
  private changeRoles<Result>(actor: Actor, change: (tx: Database) => Promise<Result>): Promise<Result> {
    return this.context.db.transaction(async (tx) => {
      await lockUntilCommit(tx, 'roles');
      await confirmRole(tx, actor);
      const result = await doOnce(tx, actor, actor.asked, change);
      if (!(await queries.hasAdmin(tx))) throw new Refusal('last_admin');
      return result;
    });
  }
}
