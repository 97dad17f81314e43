import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { QUESTIONS, type Question } from '#domain/vocabulary';
import { keyframes, useEntrance } from '../../../components/survey/useEntrance';
import { space, useTheme } from '../../../components/theme';
import { Text } from '../../../components/ui';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { useWords } from '../../../utils/strings';

/** The question, which slides in, with the faces that answer it right below. */
export function QuestionStage({ question, children }: { question: Question; children: ReactNode }): ReactElement {
  const { t } = useWords();
  const { largeText } = useTheme();
  const place = t('survey.game.progress', { number: QUESTIONS.indexOf(question) + 1, total: QUESTIONS.length });
  const ask = t(`survey.game.questions.${question}.ask`);
  useAnnouncement(`${place}. ${ask}`);
  return (
    <View style={styles.stage}>
      <View aria-live="polite">
        <Arriving key={question}>
          <Text variant="label" color="inkSoft" center>
            {place}
          </Text>
          <Text variant={largeText ? 'heading' : 'title'} role="heading" center>
            {ask}
          </Text>
        </Arriving>
      </View>
      {children}
    </View>
  );
}

function Arriving({ children }: { children: ReactNode }): ReactElement {
  const entrance = useEntrance(true);
  const transform = [{ translateX: keyframes(entrance, [32, 4, 0, 0]) }];
  return <Animated.View style={{ opacity: keyframes(entrance, [0, 1, 1]), transform }}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center', gap: space.md } });
