import type { Context } from '../../context.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { insertUser, usersByAuthId } from './accounts.queries.ts';
import { entrantKeyOf } from './pseudonyms.ts';

/** Asks the database on every request, so that a deletion holds at once in every process. */
export class AccountService {
  private readonly byAuthId: (authId: string) => Promise<UserRow[]>;

  constructor(private readonly context: Context) {
    this.byAuthId = usersByAuthId(context.db);
  }

  /** The account's row, created on first sight. */
  async findOrCreate(authId: string, email: string): Promise<UserRow> {
    const [known] = await this.byAuthId(authId);
    if (known) return known;
    await insertUser(this.context.db, { authId, entrantKey: entrantKeyOf(email) });
    return (await this.byAuthId(authId))[0]!;
  }

  async isDeleted(authId: string): Promise<boolean> {
    return Boolean((await this.byAuthId(authId))[0]?.deletedAt);
  }
}
