import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ticketStateAt } from '#domain/ticketState';
import { HOUR_MS, SECOND_MS } from '#domain/time';
import { NotificationNotice } from '../../../components/survey/NotificationNotice';
import { TicketCard } from '../../../components/survey/TicketCard';
import { Notice, RemoteView } from '../../../components/ui';
import { selectAlertsBlocked } from '../../../store/alerts/slice';
import { askToNotify } from '../../../store/alerts/thunks';
import { useServerNow } from '../../../store/clock/serverNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSurveyDrafts, selectUnsentScans } from '../../../store/visits/draftsSlice';
import { useTickets } from '../../../store/visits/hooks';
import { strings } from '../../../utils/strings';
import { HowItWorks } from './HowItWorks';

const words = strings.survey.home;

export function ActiveTickets(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const remote = useTickets();
  const drafts = useAppSelector(selectSurveyDrafts);
  const unsentScans = useAppSelector(selectUnsentScans);
  const alertsBlocked = useAppSelector(selectAlertsBlocked);

  const tickets = remote.data ?? [];
  const mayCountDown = tickets.some(({ state }) => state === 'waiting' || state === 'open');
  const now = useServerNow(useIsFocused() && mayCountDown ? SECOND_MS : HOUR_MS);
  const waiting = tickets.filter((ticket) => ticketStateAt(ticket, now) === 'waiting');
  const open = tickets.filter((ticket) => ticketStateAt(ticket, now) === 'open');
  // The server lists the newest first, and what needs attention soonest is the oldest.
  const active = [...open.reverse(), ...[...waiting].reverse()];
  const unsent = Object.keys(unsentScans).filter((barcode) => !tickets.some((ticket) => ticket.barcode === barcode));

  return (
    <>
      {unsent.map((barcode) => (
        <Notice
          key={barcode}
          tone="warn"
          message={words.unsent(barcode)}
          action={{ label: strings.common.retry, onPress: () => navigation.navigate('Scan', { barcode }) }}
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
