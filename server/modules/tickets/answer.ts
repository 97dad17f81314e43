import type { AnswerInput, AnswerReply } from '#domain/api/tickets';
import type { TicketState } from '#domain/vocabulary';
import { badToken } from '../../adapters/identity.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { ApiError, notFound } from '../../http/errors.ts';
import { monthIn } from '../draws/months.ts';
import { personKeyOf } from '../me/pseudonyms.ts';
import type { TicketQueries } from './queries.ts';
import { ticketAt } from './ticket.ts';

const REFUSALS: Record<Exclude<TicketState, 'open'>, [code: string, message: string]> = {
  waiting: ['not_open_yet', 'This survey has not opened yet'],
  expired: ['ticket_expired', 'This survey has expired'],
  answered: ['already_answered', 'This survey has already been answered'],
};

export interface Answer extends AnswerInput {
  user: UserRow;
  ticketId: string;
  at: Date;
}

export async function answerSurvey(queries: TicketQueries, answer: Answer): Promise<AnswerReply> {
  const { user, scores, comment, at } = answer;
  const ticket = await queries.byId(answer.ticketId);
  if (ticket?.userId !== user.id) throw notFound('Ticket');
  const { state } = ticketAt(ticket, at.getTime());
  if (state !== 'open') throw new ApiError(409, ...REFUSALS[state]);
  if (!user.personSecret) throw badToken();

  const respondent = ticket.childAgeBand
    ? ({ gender: 'unstated', ageBand: ticket.childAgeBand, style: 'other' } as const)
    : { gender: user.gender, ageBand: user.ageBand, style: user.preferredStyle };
  const month = monthIn(ticket.timeZone, at.getTime());
  const [stamp] = await queries.insertAnswer({
    ...respondent,
    userId: user.id,
    ticketId: ticket.id,
    storeId: ticket.storeId,
    personKey: personKeyOf(user.personSecret, ticket.storeId),
    scores,
    comment: comment || null,
    month,
    at,
  });
  if (!stamp) throw badToken();
  if (!stamp.id) throw new ApiError(409, ...REFUSALS.answered);
  return { stamp: { id: stamp.id, month } };
}
