import { useState, type ReactElement } from 'react';
import { ticketStateAt } from '#domain/ticketState';
import { SECOND_MS } from '#domain/time';
import { Button, EmptyState, Loading, RemoteView, Screen, type IconName } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useServerNow } from '../../store/clock/serverNow';
import { useTickets } from '../../store/visits/hooks';
import { strings } from '../../utils/strings';
import { Game } from './game/Game';
import { withAccount } from './withAccount';

const words = strings.survey.game;

const PICTURES = {
  waiting: 'timer-sand',
  answered: 'check-decagram-outline',
  expired: 'calendar-remove-outline',
  missing: 'ticket-outline',
} satisfies Record<string, IconName>;

function SurveyGame({ navigation, route }: RootScreenProps<'SurveyGame'>): ReactElement {
  const remote = useTickets();
  const ticket = remote.data?.find(({ id }) => id === route.params?.ticketId);
  const now = useServerNow(5 * SECOND_MS);
  const state = ticket ? ticketStateAt(ticket, now) : 'missing';
  // The game stays up while its own answer closes the ticket and the stamp sheet takes over.
  const [submittedId, setSubmittedId] = useState<string>();

  if (ticket && (state === 'open' || (state === 'answered' && submittedId === ticket.id))) {
    return (
      <Game
        key={ticket.id}
        ticket={ticket}
        onBack={navigation.goBack}
        onSubmit={() => setSubmittedId(ticket.id)}
        onAccepted={() => navigation.isFocused() && navigation.replace('Stamps', { earned: ticket.id })}
      />
    );
  }
  const reason = state === 'open' ? 'missing' : state;
  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <RemoteView remote={remote} hideAge={!remote.failure}>
        {() =>
          !ticket && remote.isFetching ? (
            <Loading />
          ) : (
            <EmptyState picture={PICTURES[reason]} {...words[reason]}>
              {reason === 'answered' && (
                <Button label={strings.survey.stamps.title} onPress={() => navigation.replace('Stamps')} />
              )}
            </EmptyState>
          )
        }
      </RemoteView>
    </Screen>
  );
}

export const SurveyGameScreen = withAccount(words.title, SurveyGame);
