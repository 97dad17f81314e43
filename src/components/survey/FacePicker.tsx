import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Text, Touchable } from '../ui';
import { ScoreFace, SCORES } from './ScoreFace';

interface FacePickerProps {
  label: string;
  /** One for each score, from worst to best. */
  words: readonly string[];
  value: number | undefined;
  /** Whether the chosen face has just been tapped. */
  reacting: boolean;
  onPick(score: number): void;
}

export function FacePicker({ label, words, value, reacting, onPick }: FacePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.faces}>
      {SCORES.map((score) => {
        const chosen = score === value;
        const word = words[score - 1] as string;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={chosen}
            aria-label={strings.survey.game.face(word, score)}
            onPress={() => onPick(score)}
            style={[styles.face, chosen && styles.chosen]}
          >
            <ScoreFace score={score} size={46} chosen={chosen} reacting={chosen && reacting} />
            <Text variant="caption" center>
              {word}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  faces: { flexDirection: largeText ? 'column' : 'row', gap: space.xs },
  face: {
    ...(largeText ? { flexDirection: 'row', paddingHorizontal: space.md, gap: space.md } : { flex: 1 }),
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.sunken },
}));
