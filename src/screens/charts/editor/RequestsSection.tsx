import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TickBox } from '../../../components/chart/TickBox';
import { space } from '../../../components/theme';
import { Card, Icon, Text } from '../../../components/ui';
import { selectDraftContent } from '../../../store/charts/draftSlice';
import { useAppSelector } from '../../../store/hooks';
import { CAUTIONS, WISHES, withRequest, type Request } from '../../../utils/chart/requests';
import { isClipperCut, ZONES } from '../../../utils/chart/specifics';
import { useWords } from '../../../utils/strings';
import { useDraftField } from './useDraftField';

export function RequestsSection(): ReactElement {
  const { t } = useWords();
  const [requests, setRequests] = useDraftField('requests');
  const isClipped = useAppSelector((state) =>
    ZONES.some((zone) => isClipperCut(selectDraftContent(state)[`${zone}Cut`])),
  );
  const boxFor = (request: Request): ReactElement => (
    <TickBox
      key={request}
      label={t(`charts.requests.${request}`)}
      value={requests.includes(request)}
      whyNot={request === 'noClippers' && isClipped ? t('charts.editor.clipperChosen') : undefined}
      onChange={(isTicked) => setRequests(withRequest(requests, request, isTicked))}
    />
  );
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('charts.editor.requests')}
      </Text>
      <View style={styles.boxes}>{WISHES.map(boxFor)}</View>
      <View style={styles.caution}>
        <Icon name="alert-outline" color="accent" />
        <Text variant="heading" role="heading" color="accent" style={styles.cautionTitle}>
          {t('charts.editor.cautions')}
        </Text>
      </View>
      <View style={styles.boxes}>{CAUTIONS.map(boxFor)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  boxes: { marginVertical: -space.sm },
  caution: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  cautionTitle: { flex: 1 },
});
