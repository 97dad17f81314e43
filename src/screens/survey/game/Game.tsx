import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '#domain/limits';
import { QUESTIONS } from '#domain/vocabulary';
import { FacePicker } from '../../../components/survey/FacePicker';
import { Perforation } from '../../../components/survey/Perforation';
import { SupportOffer } from '../../../components/survey/SupportOffer';
import { space, useTheme } from '../../../components/theme';
import { Button, Card, Notice, Screen, Text, TextField } from '../../../components/ui';
import type { Setback } from '../../../store/api/deliver';
import { selectChain } from '../../../store/chain/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsSending } from '../../../store/visits/draftsSlice';
import { submitSurvey } from '../../../store/visits/thunks';
import { describeFailure } from '../../../utils/describeFailure';
import { describeTicket, whoseCut, type ShownTicket } from '../../../utils/format/ticket';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { useWords } from '../../../utils/strings';
import { PunchCard } from './PunchCard';
import { QuestionStage } from './QuestionStage';
import { useGame } from './useGame';

const HIGHEST_LOW_SCORE = 2;

function SetbackNotice({ fate, failure }: Setback): ReactElement {
  const { t } = useWords();
  if (fate === 'unconfirmed') return <Notice tone="warn" message={t('survey.game.unconfirmed')} />;
  return <Notice tone="error" message={t('survey.game.notSent', { reason: describeFailure(failure, t) })} />;
}

interface GameProps {
  ticket: ShownTicket;
  onBack(): void;
  onSubmit(hasLowScore: boolean): void;
}

export function Game({ ticket, onBack, onSubmit }: GameProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const dispatch = useAppDispatch();
  const { largeText } = useTheme();
  const game = useGame(ticket.id);
  const sending = useAppSelector((state) => selectIsSending(state, ticket.id));
  const contact = useAppSelector((state) => selectChain(state)?.supportContact);
  const { step, reacting, scores, comment, setback, accepted } = game;
  const question = QUESTIONS[step];
  const hasLowScore = scores.some((score) => score <= HIGHEST_LOW_SCORE);
  const busy = sending || accepted;
  useAnnouncement(question ? undefined : t('survey.game.last'));

  function submit(): void {
    onSubmit(hasLowScore);
    void dispatch(submitSurvey(ticket.id));
  }

  const footer = !question && (
    <>
      {setback && !busy && <SetbackNotice {...setback} />}
      <Button kind="primary" icon="stamper" label={t('survey.game.submit')} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('survey.game.title')} onBack={onBack} footer={footer}>
      <Card style={styles.ticket}>
        <Text variant="label" color="inkSoft" center>
          {(largeText ? whoseCut : describeTicket)(ticket, words)}
        </Text>
        <Perforation />
        <PunchCard scores={scores} step={step} onGoTo={game.goTo} />
      </Card>
      {question ? (
        <QuestionStage question={question}>
          <FacePicker question={question} value={scores[step]} reacting={reacting} onPick={game.pick} />
        </QuestionStage>
      ) : (
        <>
          <Text variant="title" role="heading" center>
            {t('survey.game.last')}
          </Text>
          <TextField
            label={t('survey.game.comment')}
            hint={t('survey.game.commentHint')}
            multiline
            maxLength={LIMITS.commentLength}
            value={comment}
            onChangeText={game.setComment}
          />
          {hasLowScore && <SupportOffer contact={contact} />}
        </>
      )}
      <Button
        kind="quiet"
        icon="chevron-left"
        label={t('survey.game.previous')}
        disabled={step === 0}
        onPress={() => game.goTo(step - 1)}
        style={styles.previous}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingVertical: space.md },
  previous: { alignSelf: 'center', marginVertical: -space.sm },
});
