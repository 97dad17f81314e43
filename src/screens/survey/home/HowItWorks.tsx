import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../components/theme';
import { Card, Text } from '../../../components/ui';
import { useWords } from '../../../utils/strings';

const STEPS = ['scan', 'answer', 'draw'] as const;

export function HowItWorks({ title }: { title: string }): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="title" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.words}>{t(`survey.home.steps.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: { minWidth: 22, textAlign: 'center' },
  words: { flex: 1 },
});
