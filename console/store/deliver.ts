import type { Failure } from '#domain/api/failure';
import { SECOND_MS } from '#domain/time';
import type { Outcome, WriteFailure } from '../utils/failure';
import { writeKeys } from '../utils/writeKeys';

const PAUSES_MS = [0.3 * SECOND_MS, SECOND_MS];

/** The server may have carried the write out. Its database can be lost in the very moment of committing. */
const isReplyLost = (failure: Failure): boolean =>
  failure.kind === 'broken' ? (failure.service ?? 'database') === 'database' : failure.kind !== 'refused';

/** These stop a request at the door, and so say nothing of what an earlier try did. */
const isTurnedAway = (failure: Failure): boolean =>
  failure.kind !== 'refused' || [401, 403, 408, 429].includes(failure.status);

/**
 * Sends a write, and after a lost reply finds out what happened by sending it again under the same Idempotency-Key.
 * `write` tells it from other writes. `ownKey` is for one that keeps its own key between tries.
 */
export async function deliver<Data>(
  write: string,
  send: (key: string) => Promise<Outcome<Data>>,
  ownKey?: string,
): Promise<Outcome<Data>> {
  const { key, isRepeat } = ownKey ? { key: ownKey, isRepeat: false } : writeKeys.open(write);
  let mayBeDone = isRepeat;
  const attempt = async (): Promise<Outcome<Data>> => {
    // Only a request that set out with no network is sure not to have arrived.
    const isOnline = navigator.onLine;
    const outcome = await send(key);
    const { error } = outcome;
    mayBeDone = error !== undefined && ((isOnline && isReplyLost(error)) || (mayBeDone && isTurnedAway(error)));
    return outcome;
  };

  let outcome = await attempt();
  for (const pause of PAUSES_MS) {
    if (!mayBeDone || outcome.error?.kind === 'refused') break;
    await new Promise((resolve) => setTimeout(resolve, pause));
    outcome = await attempt();
    // Nobody waits out a third timeout.
    if (outcome.error?.kind === 'timeout') break;
  }

  if (mayBeDone && outcome.error) return { error: { ...outcome.error, unconfirmed: true } as WriteFailure };
  writeKeys.settle(key);
  return outcome;
}
