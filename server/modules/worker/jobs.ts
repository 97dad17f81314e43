// The worker thread's program. A job takes one argument, and is told the time. Only `transact` reaches the database.
export { learnFromStored } from '../feed/rules/learning.ts';
export { fitOutlook } from '../waits/rules/outlook.ts';
export { transact } from './transactions.ts';
