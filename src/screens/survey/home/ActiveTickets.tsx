import { useIsFocused, useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { NotificationNotice } from '../../../components/survey/NotificationNotice';
import { TicketCard } from '../../../components/survey/TicketCard';
import { RemoteView } from '../../../components/ui';
import { selectAlertsBlocked } from '../../../store/alerts/slice';
import { askToNotify } from '../../../store/alerts/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSurveyDrafts, type SurveyDraft } from '../../../store/visits/draftsSlice';
import { selectSheetCopy } from '../../../store/visits/slice';
import { useTurns } from '../../../store/visits/useTurns';
import { useWords } from '../../../utils/strings';
import { ClosedTickets } from './ClosedTickets';
import { HowItWorks } from './HowItWorks';
import { PendingScans } from './PendingScans';
import type { ActiveTicketsState } from './useActiveTickets';
import { useShowChart } from './useShowChart';

export function ActiveTickets({ remote, now, open, waiting }: ActiveTicketsState): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const drafts = useAppSelector(selectSurveyDrafts);
  const alertsBlocked = useAppSelector(selectAlertsBlocked);
  const hasNoStamp = useAppSelector(selectSheetCopy)?.data.stamps.length === 0;
  const showChart = useShowChart();
  const turnOf = useTurns(useIsFocused(), now);
  // A ticket that is in the line matters more than last week's survey.
  const active = sortBy([...open, ...waiting], (ticket) => (turnOf(ticket)?.state ?? 'done') === 'done');

  const warningOf = (draft: SurveyDraft | undefined): string | undefined =>
    draft?.setback && t(draft.setback.fate === 'unconfirmed' ? 'survey.ticket.unconfirmed' : 'survey.ticket.notSent');

  return (
    <>
      <PendingScans now={now} />
      <ClosedTickets tickets={remote.data ?? []} now={now} />
      <RemoteView
        remote={remote}
        hideAge={!remote.failure}
        empty={{
          when: () => active.length === 0 && hasNoStamp,
          show: <HowItWorks title={t('survey.home.howItWorks')} />,
        }}
      >
        {() =>
          active.map((ticket) => (
            <TicketCard
              key={ticket.id}
              ticket={ticket}
              turn={turnOf(ticket)}
              now={now}
              halfAnswered={ticket.id in drafts}
              warning={warningOf(drafts[ticket.id])}
              onOpen={() => navigation.navigate('SurveyGame', { ticketId: ticket.id })}
              onShowChart={showChart}
            />
          ))
        }
      </RemoteView>
      {alertsBlocked && waiting.length > 0 && (
        <NotificationNotice message={t('survey.home.alertsOff')} ask={() => dispatch(askToNotify())} />
      )}
    </>
  );
}
