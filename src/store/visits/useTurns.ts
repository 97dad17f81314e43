import { skipToken } from '@reduxjs/toolkit/query';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#domain/time';
import type { KnownTurn, ShownTicket } from '../../utils/format/ticket';
import { selectClockOffset } from '../clock/slice';
import { useAppSelector } from '../hooks';
import { selectOnline } from '../network/slice';
import { selectAccount } from '../session/slice';
import { usePolling } from '../stores/usePolling';
import { visitsApi } from './endpoints';
import { selectTickets } from './selectTickets';
import { selectHeardTurns } from './turnsSlice';

const TURN_POLL_MS = 5 * SECOND_MS;
/** Outlasts a poll on the slowest line that still answers. */
export const TURN_HOLDS_MS = 30 * SECOND_MS;
/** An older place in the line says nothing, and its holder may long be home. */
const WORTH_RECALLING_MS = 30 * MINUTE_MS;
/** After this, only the server's own word keeps a ticket in the line. */
const LONGEST_VISIT_MS = 4 * HOUR_MS;

/** Follows the line while the screen is in front and a ticket may be in it. `now` is by the server's clock. */
export function useTurns(inFront: boolean, now: number): (ticket: ShownTicket) => KnownTurn | undefined {
  const uid = useAppSelector(selectAccount)?.uid;
  const heard = useAppSelector(selectHeardTurns);
  const isOnline = useAppSelector(selectOnline);
  const deviceNow = now - useAppSelector(selectClockOffset);

  const isVisiting = ({ id, scannedAt }: ShownTicket): boolean =>
    now - Date.parse(scannedAt) < LONGEST_VISIT_MS || (!!heard[id]?.isLatest && heard[id].turn.state === 'waiting');
  // A turn that is null may come back, since the machine may only have been silent for a while.
  const mayMove = (ticket: ShownTicket): boolean => {
    const state = heard[ticket.id]?.turn.state;
    return ticket.state !== 'answered' && isVisiting(ticket) && (state ? state !== 'done' : ticket.verified);
  };
  const isFollowed = useAppSelector(selectTickets).some(mayMove) && inFront && isOnline;
  visitsApi.endpoints.turns.useQuerySubscription(uid ?? skipToken, usePolling(isFollowed, TURN_POLL_MS));

  return (ticket) => {
    const last = heard[ticket.id];
    if (!last || !isVisiting(ticket)) return undefined;
    const { turn, at, isLatest } = last;
    const ageMs = deviceNow - at;
    const standing = !isOnline || !isLatest ? 'outdated' : ageMs < TURN_HOLDS_MS ? 'current' : 'checking';
    if (standing === 'current' || turn.state === 'done') return { ...turn, ageMs, standing: 'current' };
    return turn.state === 'waiting' && ageMs < WORTH_RECALLING_MS ? { ...turn, ageMs, standing } : undefined;
  };
}
