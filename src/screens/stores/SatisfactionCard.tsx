import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { space } from '../../components/theme';
import { Badge, Card, Face, Notice, Text } from '../../components/ui';
import { EVERYONE } from '../../store/satisfaction/endpoints';
import { useGoodForYou, useSatisfaction } from '../../store/satisfaction/hooks';
import { useWords } from '../../utils/strings';
import { missingFacesOf } from './missingFaces';

export function SatisfactionCard({ storeId, inFront }: { storeId: string; inFront: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { data, failure, retry } = useSatisfaction(EVERYONE, inFront);
  const isGoodForYou = useGoodForYou(inFront)(storeId);
  const face = data && (data[storeId]?.face ?? 'notEnough');
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('map.detail.satisfaction')}
      </Text>
      {face ? (
        <View style={styles.verdict}>
          <Face face={face} size={52} />
          <View style={styles.fill}>
            <Text variant="strong">{t(`common.face.${face}`)}</Text>
            <Text variant="caption" color="inkSoft">
              {face === 'notEnough'
                ? t('map.detail.tooFewAnswers', { people: MIN_PEOPLE })
                : t('map.detail.satisfactionBasis')}
            </Text>
          </View>
        </View>
      ) : failure ? (
        <Notice message={missingFacesOf({ failure }, words)} action={{ label: t('common.retry'), onPress: retry }} />
      ) : (
        <Text color="inkSoft">{t('common.loading')}</Text>
      )}
      {isGoodForYou && (
        <View style={styles.match}>
          <Badge tone="good" icon="thumb-up" label={t('map.goodForYou')} />
          <Text variant="caption" color="inkSoft">
            {t('map.goodForYouMeaning')}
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
