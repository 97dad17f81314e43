import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NotificationNotice } from '../../../components/survey/NotificationNotice';
import { TicketCard } from '../../../components/survey/TicketCard';
import { Notice, RemoteView } from '../../../components/ui';
import { selectAlertsBlocked } from '../../../store/alerts/slice';
import { askToNotify } from '../../../store/alerts/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSurveyDrafts, selectUnsentScans } from '../../../store/visits/draftsSlice';
import { strings } from '../../../utils/strings';
import { HowItWorks } from './HowItWorks';
import type { ActiveTicketsState } from './useActiveTickets';

const words = strings.survey.home;

export function ActiveTickets({ remote, now, open, waiting }: ActiveTicketsState): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const drafts = useAppSelector(selectSurveyDrafts);
  const unsentScans = useAppSelector(selectUnsentScans);
  const alertsBlocked = useAppSelector(selectAlertsBlocked);

  const active = [...open, ...waiting];
  const unsent = Object.keys(unsentScans).filter((code) => !remote.data?.some(({ barcode }) => barcode === code));

  return (
    <>
      {unsent.map((barcode) => (
        <Notice
          key={barcode}
          tone="warn"
          message={words.unsent(barcode)}
          action={{ label: words.send, onPress: () => navigation.navigate('Scan', { barcode }) }}
        />
      ))}
      <RemoteView
        remote={remote}
        hideAge={!remote.failure}
        empty={{ when: () => active.length === 0, show: <HowItWorks title={words.howItWorks} /> }}
      >
        {() =>
          active.map((ticket) => (
            <TicketCard
              key={ticket.id}
              ticket={ticket}
              now={now}
              halfAnswered={ticket.id in drafts}
              onOpen={() => navigation.navigate('SurveyGame', { ticketId: ticket.id })}
            />
          ))
        }
      </RemoteView>
      {alertsBlocked && waiting.length > 0 && (
        <NotificationNotice message={words.alertsOff} ask={() => dispatch(askToNotify())} />
      )}
    </>
  );
}
