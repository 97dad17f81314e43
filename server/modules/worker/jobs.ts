// The worker thread's program. A job takes one argument, and reaches neither the database nor the clock.
export { learnFromStored } from '../feed/rules/learning.ts';
export { applyReports } from '../feed/rules/update.ts';
export { fitOutlook } from '../waits/rules/outlook.ts';
