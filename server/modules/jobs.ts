import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Job } from '../background.ts';
import type { Context } from '../context.ts';
import { FeedUpkeep } from './feed/upkeep.service.ts';
import { AccountService, FORGET_EVERY_MS } from './me/service.ts';
import { SatisfactionService } from './satisfaction/service.ts';

/** All that a process does unasked. Every process runs each, so a job must be safe beside itself. */
export function backgroundJobs({ use }: Context): Job[] {
  const [upkeep, accounts, satisfaction] = [use(FeedUpkeep), use(AccountService), use(SatisfactionService)];
  return [
    { everyMs: 2 * SECOND_MS, run: () => upkeep.run() },
    { everyMs: FORGET_EVERY_MS, run: () => accounts.forgetMarks() },
    // The first request after a quiet night would otherwise wait for the whole backlog.
    { everyMs: 10 * MINUTE_MS, run: () => satisfaction.catchUp() },
  ];
}
