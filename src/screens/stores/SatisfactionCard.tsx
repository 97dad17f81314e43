import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Badge, Card, Face, Notice, Text } from '../../components/ui';
import { EVERYONE } from '../../store/satisfaction/endpoints';
import { useGoodForYou, useSatisfaction } from '../../store/satisfaction/hooks';
import { strings } from '../../utils/strings';
import { missingFacesOf } from './missingFaces';

export function SatisfactionCard({ storeId, inFront }: { storeId: string; inFront: boolean }): ReactElement {
  const { data, failure, retry } = useSatisfaction(EVERYONE, inFront);
  const isGoodForYou = useGoodForYou(inFront)(storeId);
  const face = data && (data[storeId]?.face ?? 'notEnough');
  const words = strings.map.detail;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {words.satisfaction}
      </Text>
      {face ? (
        <View style={styles.verdict}>
          <Face face={face} size={52} />
          <View style={styles.fill}>
            <Text variant="strong">{strings.common.face[face]}</Text>
            <Text variant="caption" color="inkSoft">
              {face === 'notEnough' ? words.tooFewAnswers : words.satisfactionBasis}
            </Text>
          </View>
        </View>
      ) : failure ? (
        <Notice message={missingFacesOf(failure)} action={{ label: strings.common.retry, onPress: retry }} />
      ) : (
        <Text color="inkSoft">{strings.common.loading}</Text>
      )}
      {isGoodForYou && (
        <View style={styles.match}>
          <Badge tone="good" icon="thumb-up" label={strings.map.goodForYou} />
          <Text variant="caption" color="inkSoft">
            {strings.map.goodForYouMeaning}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  match: { gap: space.xs },
});
