import { drafts } from './drafts';

const slotOf = (write: string): string => `write.${write}`;

/**
 * The Idempotency-Key of each write that has not succeeded yet. They are kept with the drafts, so that trying again
 * after a lost reply, or after a reload, gets the first try's result.
 */
export const writeKeys = {
  of(write: string): string {
    const key = drafts.read<string>(slotOf(write)) ?? crypto.randomUUID();
    drafts.write(slotOf(write), JSON.stringify(key));
    drafts.setAside(slotOf(write));
    return key;
  },
  settle: (write: string): void => drafts.remove(slotOf(write)),
};
