import type { Ticket } from '#domain/api/tickets';
import { storeName } from '#domain/storeNames';
import type { Words } from '../strings';

/** A connected store's machine prints this many random digits after the place in the queue. */
const RANDOM_DIGITS = 6;

/** "Your cut", or "Child's cut (Under 10)". */
export function whoseCut({ childAgeBand }: Ticket, { t }: Words): string {
  if (!childAgeBand) return t('survey.ticket.ownCut');
  return t('survey.ticket.childsCut', { ageBand: t(`common.ageBand.${childAgeBand}`).replace(' ', '\u00a0') });
}

export const storeOf = (ticket: Ticket, { language }: Words): string =>
  storeName({ name: ticket.storeName, translations: ticket.storeTranslations }, language);

/** The number on the paper, which tells two children's tickets apart. A long one is split as "No. 12" and "483 920". */
export function ticketNumber({ number }: Ticket, { t }: Words): { place: string; rest: string } {
  const cut = number.length > RANDOM_DIGITS ? number.length - RANDOM_DIGITS : number.length;
  const rest = number.slice(cut).replace(/^\d{3}/, '$&\u00a0');
  return { place: t('survey.ticket.number', { digits: number.slice(0, cut) }), rest };
}

export function describeTicket(ticket: Ticket, words: Words): string {
  const { place, rest } = ticketNumber(ticket, words);
  return [whoseCut(ticket, words), storeOf(ticket, words), rest ? `${place}\u00a0(${rest})` : place].join(' · ');
}
