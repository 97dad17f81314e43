import type { Link } from '../../db/database.ts';
import { isDatabaseOutage, withoutQueryValues } from '../../db/errors.ts';
import { transactionOver } from '../../db/link.ts';
import { recordReports } from '../feed/record.service.ts';

/** Those whose rows would cost the thread that answers requests too much to read and write. */
const TRANSACTIONS = { recordReports };
export type Transactions = typeof TRANSACTIONS;

interface Order {
  link: Link;
  name: keyof Transactions;
  given: Parameters<Transactions[keyof Transactions]>[1];
}

type Ended = { result: unknown } | { failure: Error; isOutage: boolean };

/** An error is judged and scrubbed here, since its copy on the other thread has lost its class and code. */
export function transact({ link, name, given }: Order): Promise<Ended> {
  return transactionOver(link, (tx) => TRANSACTIONS[name](tx, given)).then(
    (result) => ({ result }),
    (error: Error) => ({ failure: withoutQueryValues(error), isOutage: isDatabaseOutage(error) }),
  );
}
