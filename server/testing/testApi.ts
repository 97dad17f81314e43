import { sql } from 'drizzle-orm';
import type { JWTPayload } from 'jose';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { StoreInput } from '#domain/api/stores';
import { diskImageStore } from '../adapters/diskImageStore.ts';
import { firebaseIdentity } from '../adapters/identity.ts';
import { buildApp, type AppOptions } from '../app.ts';
import { AdjustableClock } from '../clock.ts';
import type { Api, Context, Dependencies } from '../context.ts';
import { queryRows, type Database } from '../db/database.ts';
import { operators } from '../db/schema/operators.ts';
import { stores, type StoreRow } from '../db/schema/stores.ts';
import { TestClient } from './client.ts';
import { ADMIN_EMAIL, START_TIME, storeInput } from './fixtures.ts';
import { authOnLoopback, type KeyServer } from './keyServer.ts';

export interface TestSetup extends AppOptions {
  /** Replaces some of the defaults. Called for each app that is built. */
  dependencies?: () => Partial<Dependencies>;
}

async function emptyTables(db: Database): Promise<void> {
  const tables = await queryRows<{ name: string }>(
    db,
    sql`select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  await db.execute(sql.raw(`truncate ${tables.map(({ name }) => name).join()} restart identity`));
}

/** The real app on a real database, with real tokens and a clock that stands still until it is moved. */
export class TestApi {
  app!: Api;
  context!: Context;
  db!: Database;
  keys!: KeyServer;
  clock!: AdjustableClock;
  readonly anonymous = new TestClient(() => this.app);
  readonly admin = this.as(ADMIN_EMAIL);
  private cleanUps: (() => Promise<unknown>)[] = [];
  private storesAdded = 0;

  constructor(private readonly setup: TestSetup = {}) {}

  /** Signs in on first use. */
  as(email: string, claims?: JWTPayload): TestClient {
    let token: Promise<string> | undefined;
    return this.withToken(() => (token ??= this.keys.tokenFor(email, claims)));
  }

  withToken(token: string | (() => Promise<string>)): TestClient {
    return new TestClient(() => this.app, typeof token === 'string' ? () => token : token);
  }

  async staffOf(storeIds: string[], email = 'staff@example.com'): Promise<TestClient> {
    await this.db.insert(operators).values({ email, role: 'staff', storeIds });
    return this.as(email);
  }

  /** A store in Tokyo, open 10:00 to 20:00. Codes run 001, 002 and so on. */
  async addStore(overrides: Partial<StoreInput> = {}): Promise<StoreRow> {
    const code = String(++this.storesAdded).padStart(3, '0');
    const row = { ...storeInput({ code, ...overrides }), updatedAt: new Date(this.clock.now()) };
    const [store] = await this.context.changes.commit(['stores'], (tx) => tx.insert(stores).values(row).returning());
    return store!;
  }

  /** Another app on the same database and clock, with caches of its own, as a second process has. */
  async secondProcess(setup = this.setup): Promise<TestApi> {
    const other = Object.assign(new TestApi(setup), { db: this.db, keys: this.keys, clock: this.clock });
    this.cleanUps.push(() => other.close());
    await other.start();
    return other;
  }

  /** Empties the database, and starts a new app at `START_TIME`. */
  async reset(): Promise<void> {
    await this.close();
    await emptyTables(this.db);
    this.clock = new AdjustableClock(() => Date.parse(START_TIME));
    this.keys.down = false;
    this.keys.deletedUsers.clear();
    this.storesAdded = 0;
    await this.start();
  }

  async close(): Promise<void> {
    for (const cleanUp of this.cleanUps.splice(0).reverse()) await cleanUp();
  }

  private async start(): Promise<void> {
    const firebase = authOnLoopback(this.keys.port);
    this.cleanUps.push(firebase.close);
    const imageFolder = await mkdtemp(join(tmpdir(), 'images-'));
    this.cleanUps.push(() => rm(imageFolder, { recursive: true }));
    const dependencies: Dependencies = {
      db: this.db,
      clock: this.clock,
      identity: firebaseIdentity(firebase.auth),
      images: diskImageStore(imageFolder),
      geocoder: { scope: '', attribution: '© OpenStreetMap contributors', search: async () => [] },
      adminEmails: [ADMIN_EMAIL],
      ...this.setup.dependencies?.(),
    };
    this.app = await buildApp(dependencies, {
      reportCrash: (error) => console.error(error),
      rates: { stationSearches: 1_000_000 },
      ...this.setup,
      modules: [...(this.setup.modules ?? []), (_app, context) => void (this.context = context)],
    });
    this.cleanUps.push(() => this.app.close());
  }
}
