import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ticketStateAt } from '#domain/ticketState';
import { SECOND_MS } from '#domain/time';
import { Button, EmptyState, Loading, RemoteView, Screen, type IconName } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppSelector } from '../../store/hooks';
import { selectSurveyDrafts } from '../../store/visits/draftsSlice';
import { useTickets } from '../../store/visits/hooks';
import { useWords } from '../../utils/strings';
import { Game } from './game/Game';
import { withAccount } from './withAccount';

const PICTURES = {
  waiting: 'timer-sand',
  answered: 'check-decagram-outline',
  expired: 'calendar-remove-outline',
  missing: 'ticket-outline',
} satisfies Record<string, IconName>;

function SurveyGame({ navigation, route }: RootScreenProps<'SurveyGame'>): ReactElement {
  const { t } = useWords();
  const remote = useTickets();
  const ticketId = route.params?.ticketId;
  const ticket = remote.data?.find(({ id }) => id === ticketId);
  const now = useServerNow(5 * SECOND_MS);
  const state = ticket ? ticketStateAt(ticket, now) : 'missing';
  const hasDraft = useAppSelector((root) => ticketId in selectSurveyDrafts(root));

  // The game stays up while its own answer closes the ticket and the stamp sheet takes over.
  const [submitted, setSubmitted] = useState<{ ticketId: string; hasLowScore: boolean }>();
  const answeredHere = state === 'answered' && submitted?.ticketId === ticketId;
  const earned = useIsFocused() && answeredHere && !hasDraft ? submitted : undefined;
  useEffect(() => {
    if (earned) navigation.replace('Stamps', { earned: earned.ticketId, ...(earned.hasLowScore && { score: 'low' }) });
  }, [earned, navigation]);

  if (ticket && (state === 'open' || answeredHere)) {
    return (
      <Game
        key={ticket.id}
        ticket={ticket}
        onBack={navigation.goBack}
        onSubmit={(hasLowScore) => setSubmitted({ ticketId, hasLowScore })}
      />
    );
  }
  const reason = state === 'open' ? 'missing' : state;
  return (
    <Screen title={t('survey.game.title')} onBack={navigation.goBack}>
      <RemoteView remote={remote} hideAge={!remote.failure}>
        {() =>
          !ticket && remote.isFetching ? (
            <Loading />
          ) : (
            <EmptyState
              picture={PICTURES[reason]}
              title={t(`survey.game.${reason}.title`)}
              message={t(`survey.game.${reason}.message`)}
            >
              {reason === 'answered' && (
                <Button label={t('survey.stamps.title')} onPress={() => navigation.replace('Stamps')} />
              )}
            </EmptyState>
          )
        }
      </RemoteView>
    </Screen>
  );
}

export const SurveyGameScreen = withAccount('survey.game.title', SurveyGame);
