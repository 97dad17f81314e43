import type { ReactElement } from 'react';
import { ticketStateAt } from '#domain/ticketState';
import { Notice } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { lateEditsSeen, NEWS_FOR_MS, selectLateEdits } from '../../../store/visits/draftsSlice';
import { expirySeen, selectSeenExpiries } from '../../../store/visits/slice';
import { describeTicket, type ShownTicket } from '../../../utils/format/ticket';
import { useWords } from '../../../utils/strings';

/** Says why a card has gone, where that was not a survey simply answered. */
export function ClosedTickets({ tickets, now }: { tickets: ShownTicket[]; now: number }): ReactElement[] {
  const words = useWords();
  const { t, format } = words;
  const dispatch = useAppDispatch();
  const lateEdits = useAppSelector(selectLateEdits);
  const seenExpiries = useAppSelector(selectSeenExpiries);

  return tickets.flatMap((closed) => {
    const { id, date, expiresAt } = closed;
    const isLate = lateEdits.includes(id);
    const hasExpired = ticketStateAt(closed, now) === 'expired' && now - Date.parse(expiresAt) < NEWS_FOR_MS;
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
