import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Question } from '#domain/vocabulary';
import { useWords, type T } from '../../utils/strings';
import { makeStyles, radius, space, useTheme } from '../theme';
import { Text, Touchable } from '../ui';
import { Confetti } from './Confetti';
import { ScoreFace, SCORES } from './ScoreFace';

const LARGEST_FACE = 96;
const FACE_BESIDE_LARGE_TEXT = 56;
/** What the title, the ticket, the question and the faces' own words leave over is shared by two rows. */
const HEIGHT_OF_THE_REST = 440;

export const scoreWord = (t: T, question: Question, score: number): string =>
  t(`survey.game.questions.${question}.words.${(score - 1) as 0 | 1 | 2 | 3 | 4}`);

interface FacePickerProps {
  question: Question;
  value: number | undefined;
  /** Whether the chosen face has just been tapped. */
  reacting: boolean;
  onPick(score: number): void;
}

/** Five faces from worst to best, three over two, so that each can be large on a narrow phone. */
export function FacePicker({ question, value, reacting, onPick }: FacePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const { width, height } = useWindowDimensions();
  const fitted = Math.min(LARGEST_FACE, width / 4, Math.max(FACE_BESIDE_LARGE_TEXT, (height - HEIGHT_OF_THE_REST) / 2));
  const side = useTheme().largeText ? FACE_BESIDE_LARGE_TEXT : Math.round(fitted);
  return (
    <View role="radiogroup" aria-label={t(`survey.game.questions.${question}.ask`)} style={styles.faces}>
      {SCORES.map((score) => {
        const chosen = score === value;
        const word = scoreWord(t, question, score);
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={chosen}
            aria-label={t('survey.game.face', { word, score })}
            onPress={() => onPick(score)}
            style={[styles.face, chosen && styles.chosen]}
          >
            <View>
              <ScoreFace score={score} size={side} reacting={chosen && reacting} />
              {chosen && reacting && score === SCORES.length && <Confetti reach={side} />}
            </View>
            <Text variant="label" center>
              {word}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  faces: largeText ? {} : { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  face: {
    ...(largeText ? { flexDirection: 'row', paddingHorizontal: space.md, gap: space.md } : { width: '33%' }),
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.card },
}));
