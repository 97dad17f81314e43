import type { AnswerInput, AnswerReply } from '#domain/api/tickets';
import type { UserRow } from '../../db/schema/users.ts';
import { Refusal } from '../../refusals.ts';
import { monthIn } from '../draws/months.ts';
import { personKeyOf } from '../me/pseudonyms.ts';
import type { TicketQueries } from './queries.ts';
import { ticketAt } from './ticket.ts';

const REFUSALS = { waiting: 'not_open_yet', expired: 'ticket_expired', answered: 'already_answered' } as const;

export interface Answer extends AnswerInput {
  user: UserRow;
  ticketId: string;
  at: Date;
}

export async function answerSurvey(queries: TicketQueries, answer: Answer): Promise<AnswerReply> {
  const { user, scores, comment, at } = answer;
  const ticket = await queries.byId(answer.ticketId);
  if (ticket?.userId !== user.id) throw new Refusal('not_found', { what: 'ticket' });
  const { state } = ticketAt(ticket, at.getTime());
  if (state !== 'open') throw new Refusal(REFUSALS[state]);
  if (!user.personSecret) throw new Refusal('unauthenticated');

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
  if (!stamp) throw new Refusal('unauthenticated');
  if (!stamp.id) throw new Refusal('already_answered');
  return { stamp: { id: stamp.id, month } };
}
