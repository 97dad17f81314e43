import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ticket } from '#domain/api/tickets';
import { LIMITS } from '#domain/limits';
import { QUESTIONS } from '#domain/vocabulary';
import { FacePicker } from '../../../components/survey/FacePicker';
import { Perforation } from '../../../components/survey/Perforation';
import { space } from '../../../components/theme';
import { Button, Card, Notice, Screen, Text, TextField } from '../../../components/ui';
import { useAnswerSurveyMutation } from '../../../store/visits/endpoints';
import { describeFailure, toFailure } from '../../../utils/apiFailure';
import { describeTicket } from '../../../utils/format/ticket';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { strings } from '../../../utils/strings';
import { PunchCard } from './PunchCard';
import { QuestionStage } from './QuestionStage';
import { useGame } from './useGame';

const words = strings.survey.game;

interface GameProps {
  ticket: Ticket;
  onBack(): void;
  onSubmit(): void;
  onAccepted(): void;
}

export function Game({ ticket, onBack, onSubmit, onAccepted }: GameProps): ReactElement {
  const game = useGame(ticket.id);
  const [answerSurvey, { error, isLoading, isSuccess, originalArgs }] = useAnswerSurveyMutation();
  const sending = useRef(false);
  const { step, reacting, comment } = game;
  // The draft goes as soon as the answer is accepted, while this screen is still sliding away.
  const scores = game.scores.length > 0 ? game.scores : (originalArgs?.answer.scores ?? []);
  const question = QUESTIONS[step];
  useAnnouncement(question ? undefined : words.last);

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    onSubmit();
    const reply = await answerSurvey({ ticketId: ticket.id, answer: { scores, comment: comment.trim() || null } });
    if (reply.error) sending.current = false;
    else onAccepted();
  }

  const footer = !question && (
    <>
      {error && <Notice tone="error" message={words.notSent(describeFailure(toFailure(error)))} />}
      <Button kind="primary" icon="stamper" label={words.submit} busy={isLoading || isSuccess} onPress={submit} />
    </>
  );

  return (
    <Screen title={words.title} onBack={onBack} footer={footer}>
      <Card style={styles.ticket}>
        <Text variant="label" color="inkSoft" numberOfLines={2} center>
          {describeTicket(ticket)}
        </Text>
        <Perforation />
        <PunchCard scores={scores} step={step} onGoTo={game.goTo} />
      </Card>
      {question ? (
        <>
          <View aria-live="polite" style={styles.stage}>
            <QuestionStage key={question} question={question} reaction={reacting ? scores[step] : undefined} />
          </View>
          <FacePicker
            label={words.questions[question].ask}
            words={words.questions[question].words}
            value={scores[step]}
            reacting={reacting}
            onPick={game.pick}
          />
        </>
      ) : (
        <>
          <Text variant="title" role="heading" center>
            {words.last}
          </Text>
          <TextField
            label={words.comment}
            hint={words.commentHint}
            multiline
            maxLength={LIMITS.commentLength}
            value={comment}
            onChangeText={game.setComment}
          />
        </>
      )}
      <Button
        kind="quiet"
        icon="chevron-left"
        label={words.previous}
        disabled={step === 0}
        onPress={() => game.goTo(step - 1)}
        style={styles.previous}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingVertical: space.md },
  stage: { flexGrow: 1, justifyContent: 'center' },
  previous: { alignSelf: 'center', marginVertical: -space.sm },
});
