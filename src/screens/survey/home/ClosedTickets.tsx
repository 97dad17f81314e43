import type { ReactElement } from 'react';
import type { Ticket } from '#domain/api/tickets';
import { ticketStateAt } from '#domain/ticketState';
import { DAY_MS } from '#domain/time';
import { Notice } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { lateEditsSeen, selectLateEdits } from '../../../store/visits/draftsSlice';
import { expirySeen, selectSeenExpiries } from '../../../store/visits/slice';
import { describeTicket } from '../../../utils/format/ticket';
import { useWords } from '../../../utils/strings';

// Long enough for someone who opens the app only at the next monthly cut.
const EXPIRY_IS_NEWS_FOR_MS = 35 * DAY_MS;

/** Says why a card has gone, where that was not a survey simply answered. */
export function ClosedTickets({ tickets, now }: { tickets: Ticket[]; now: number }): ReactElement[] {
  const words = useWords();
  const { t, format } = words;
  const dispatch = useAppDispatch();
  const lateEdits = useAppSelector(selectLateEdits);
  const seenExpiries = useAppSelector(selectSeenExpiries);

  return tickets.flatMap((closed) => {
    const { id, date, expiresAt } = closed;
    const isLate = lateEdits.includes(id);
    const hasExpired = ticketStateAt(closed, now) === 'expired' && now - Date.parse(expiresAt) < EXPIRY_IS_NEWS_FOR_MS;
    if (!isLate && (!hasExpired || seenExpiries.includes(id))) return [];
    const values = { ticket: describeTicket(closed, words), day: format.day(date) };
    return (
      <Notice
        key={id}
        message={t(isLate ? 'survey.home.lateEdits' : 'survey.home.expired', values)}
        action={{
          label: t('survey.home.dismiss'),
          onPress: () => dispatch(isLate ? lateEditsSeen(id) : expirySeen(id)),
        }}
      />
    );
  });
}
