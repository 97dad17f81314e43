import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Question } from '#domain/vocabulary';
import { useTextScale } from '../../utils/device/textScale';
import { useWords, type T } from '../../utils/strings';
import { makeStyles, radius, size, space } from '../theme';
import { Text, Touchable } from '../ui';
import { Confetti } from './Confetti';
import { ScoreFace, SCORES } from './ScoreFace';

const LARGEST_FACE = 72;
/** Four Japanese characters, or six Latin ones, at the usual text size. */
const WIDEST_WORD = 56;

export const scoreWord = (t: T, question: Question, score: number): string =>
  t(`survey.game.questions.${question}.words.${(score - 1) as 0 | 1 | 2 | 3 | 4}`);

interface FacePickerProps {
  question: Question;
  value: number | undefined;
  /** Whether the chosen face has just been tapped. */
  reacting: boolean;
  onPick(score: number): void;
}

/** Five faces in one row, from worst to best. Where each has no room for its word, the two ends are named. */
export function FacePicker({ question, value, reacting, onPick }: FacePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const room = (Math.min(useWindowDimensions().width, size.contentWidth) - 2 * space.lg) / SCORES.length;
  const side = Math.min(LARGEST_FACE, Math.floor(room) - space.xs);
  const wordsFit = room >= WIDEST_WORD * useTextScale().wanted;
  return (
    <View>
      <View role="radiogroup" aria-label={t(`survey.game.questions.${question}.ask`)} style={styles.row}>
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
              {wordsFit && (
                <Text variant="caption" center>
                  {word}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      {!wordsFit && (
        <View aria-hidden style={styles.row}>
          <Text variant="label">{scoreWord(t, question, 1)}</Text>
          <Text variant="label">{scoreWord(t, question, SCORES.length)}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  face: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.card },
}));
