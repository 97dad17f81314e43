import type { Words } from '../../../utils/strings';
import type { ActiveTicketsState } from './useActiveTickets';

/** For a customer who holds tickets, none of which can earn its stamp before the month is over. */
export function nextMonthNote(
  month: string,
  { open, waiting }: ActiveTicketsState,
  { t, format }: Words,
): string | undefined {
  const [first] = [...open, ...waiting].map(({ stampMonth }) => stampMonth).sort();
  return first && first > month ? t('survey.draw.nextMonth', { month: format.month(first) }) : undefined;
}
