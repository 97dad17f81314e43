import type { AuditLog, AuditPeople, AuditQuery } from '#domain/api/audit';
import type { Context } from '../../context.ts';
import * as queries from './queries.ts';

const PAGE_SIZE = 50;

/** Reads what `recordAudit` has stored. */
export class ActivityService {
  constructor(private readonly context: Context) {}

  async page(query: AuditQuery): Promise<AuditLog> {
    const { db, images } = this.context;
    const rows = await queries.entries(db, query, PAGE_SIZE + 1);
    const entries = rows.slice(0, PAGE_SIZE).map(({ at, imageKey, ...row }) => ({
      ...row,
      at: at.toISOString(),
      imageUrl: imageKey && images.urlOf(imageKey),
    }));
    return { entries, next: (rows.length > PAGE_SIZE && entries.at(-1)?.id) || null };
  }

  async people(): Promise<AuditPeople> {
    return { people: await queries.people(this.context.db) };
  }
}
