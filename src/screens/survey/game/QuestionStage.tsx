import type { ReactElement } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { QUESTIONS, type Question } from '#domain/vocabulary';
import { Confetti } from '../../../components/survey/Confetti';
import { ScoreFace, SCORES } from '../../../components/survey/ScoreFace';
import { keyframes, useEntrance } from '../../../components/survey/useEntrance';
import { makeStyles, radius, space, useTheme } from '../../../components/theme';
import { Icon, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { strings } from '../../../utils/strings';
import { QUESTION_ICONS } from './PunchCard';

const ROOMY_FROM_HEIGHT = 700;

interface QuestionStageProps {
  question: Question;
  /** The face that has just been tapped, which takes the stage. */
  reaction: number | undefined;
}

export function QuestionStage({ question, reaction }: QuestionStageProps): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const side = useWindowDimensions().height >= ROOMY_FROM_HEIGHT ? 168 : 88;
  const entrance = useEntrance(true);
  const { questions, progress } = strings.survey.game;
  const place = progress(QUESTIONS.indexOf(question) + 1, QUESTIONS.length);
  useAnnouncement(`${place}. ${questions[question].ask}`);
  const motion = {
    opacity: keyframes(entrance, [0, 1, 1]),
    transform: [{ translateX: keyframes(entrance, [32, 4, 0, 0]) }],
  };
  return (
    <Animated.View style={[styles.stage, motion]}>
      {!largeText && (
        <View style={[styles.disc, { width: side, height: side }, !reaction && styles.ground]}>
          {reaction ? (
            <ScoreFace key={reaction} score={reaction} size={side} reacting />
          ) : (
            <Icon name={QUESTION_ICONS[question]} size={side / 2} color="accent" />
          )}
          {reaction === SCORES.length && <Confetti reach={side * 0.85} />}
        </View>
      )}
      <View>
        <Text variant="label" color="inkSoft" center>
          {place}
        </Text>
        <Text variant="title" role="heading" center>
          {questions[question].ask}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { alignItems: 'center', gap: space.md },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ground: { backgroundColor: colors.accentSoft },
}));
