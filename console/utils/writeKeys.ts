import { drafts } from './drafts';

const SLOT = 'unansweredWrite';

interface Unanswered {
  write: string;
  key: string;
}

const unanswered = (): Unanswered | null => drafts.read<Unanswered>(SLOT);

/**
 * The Idempotency-Key of the last write, until it is answered. It is kept with the drafts, so that trying again, after
 * a reload too, gets the first try's result. After any other write, the same one again is meant anew.
 */
export const writeKeys = {
  open(write: string): { key: string; isRepeat: boolean } {
    const last = unanswered();
    if (last?.write === write) return { key: last.key, isRepeat: true };
    const key = crypto.randomUUID();
    drafts.write(SLOT, JSON.stringify({ write, key }));
    drafts.setAside(SLOT);
    return { key, isRepeat: false };
  },
  settle(key: string): void {
    if (unanswered()?.key === key) drafts.remove(SLOT);
  },
};
