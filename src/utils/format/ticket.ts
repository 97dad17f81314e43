import type { Ticket, Turn } from '#domain/api/tickets';
import { storeName } from '#domain/storeNames';
import type { Words } from '../strings';

/** The turn is kept apart, since it is true only for seconds. */
export type KeptTicket = Omit<Ticket, 'turn'>;

export interface ShownTicket extends KeptTicket {
  /** The child's, if it was given one on this device. */
  nickname: string | null;
  /** Only its random digits tell it from another. */
  hasLookalike: boolean;
}

export interface KnownTurn extends Turn {
  /** Unless it is `current`, this is only the last that was heard. `checking` awaits a reply, and `outdated` got none. */
  standing: 'current' | 'checking' | 'outdated';
  ageMs: number;
}

/** A connected store's machine prints this many random digits after the place in the queue. */
const RANDOM_DIGITS = 6;

/** The number that is called in the store. */
export const queueNumber = (number: string): string => number.slice(0, -RANDOM_DIGITS) || number;

/** "Your cut", "Hana’s cut", or "Child's cut (Under 10)". */
export function whoseCut({ childAgeBand, nickname }: ShownTicket, { t }: Words): string {
  if (nickname) return t('survey.ticket.namedCut', { nickname });
  if (!childAgeBand) return t('survey.ticket.ownCut');
  return t('survey.ticket.childsCut', { ageBand: t(`common.ageBand.${childAgeBand}`).replace(' ', '\u00a0') });
}

export const storeOf = (ticket: ShownTicket, { language }: Words): string =>
  storeName({ name: ticket.storeName, translations: ticket.storeTranslations }, language);

/** "No. 12", and "483 920" where that is needed. */
export function ticketNumber({ number, hasLookalike }: ShownTicket, { t }: Words): { place: string; rest: string } {
  const digits = queueNumber(number);
  const rest = hasLookalike ? number.slice(digits.length).replace(/^\d{3}/, '$&\u00a0') : '';
  return { place: t('survey.ticket.number', { digits }), rest };
}

export function describeTicket(ticket: ShownTicket, words: Words): string {
  const { place, rest } = ticketNumber(ticket, words);
  return [whoseCut(ticket, words), storeOf(ticket, words), rest ? `${place}\u00a0(${rest})` : place].join(' · ');
}
