import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QUESTIONS, type Question } from '#domain/vocabulary';
import { scoreWord } from '../../../components/survey/FacePicker';
import { ScoreFace } from '../../../components/survey/ScoreFace';
import { makeStyles, radius, size } from '../../../components/theme';
import { Icon, Touchable, type IconName } from '../../../components/ui';
import { useWords } from '../../../utils/strings';

const QUESTION_ICONS: Record<Question, IconName> = {
  result: 'content-cut',
  speed: 'timer-outline',
  manner: 'account-heart-outline',
  cleanliness: 'broom',
  return: 'store-outline',
};

interface PunchCardProps {
  scores: number[];
  step: number;
  onGoTo(step: number): void;
}

/** Five holes that fill with the faces given. A tap on one goes back to its question. */
export function PunchCard({ scores, step, onGoTo }: PunchCardProps): ReactElement {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {QUESTIONS.map((question, index) => {
        const score = scores[index];
        const topic = t(`survey.game.questions.${question}.topic`);
        return (
          <Touchable
            key={question}
            aria-label={
              score
                ? t('survey.game.answer', { topic, word: scoreWord(t, question, score) })
                : t('survey.game.unanswered', { topic })
            }
            disabled={index > scores.length}
            onPress={() => onGoTo(index)}
            style={[styles.hole, !!score && styles.filled, index === step && styles.current]}
          >
            {score ? <ScoreFace score={score} size={40} /> : <Icon name={QUESTION_ICONS[question]} size={20} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  hole: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  filled: { borderColor: colors.card, backgroundColor: colors.card },
  current: { borderColor: colors.ink },
}));
