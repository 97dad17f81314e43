import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { space } from '../../../components/theme';
import { Button, Notice } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { scanRemoved, selectIsSending, type PendingScan } from '../../../store/visits/draftsSlice';
import { isWorthRetrying, scansToSettle } from '../../../store/visits/scansToSettle';
import { describeFailure } from '../../../utils/describeFailure';
import { useWords } from '../../../utils/strings';

function ScanNotice({ scan: { barcode }, setback }: Pick<PendingScan, 'scan' | 'setback'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sending = useAppSelector((state) => selectIsSending(state, barcode));
  if (sending) return <Notice icon="timer-sand" message={t('survey.home.sending', { barcode })} />;

  const message = t(`survey.home.${setback.fate}`, { barcode, reason: describeFailure(setback.failure, t) });
  const remove = (): void => void dispatch(scanRemoved(barcode));
  if (!isWorthRetrying(setback)) {
    return <Notice tone="error" message={message} action={{ label: t('survey.home.dismiss'), onPress: remove }} />;
  }
  return (
    <View>
      <Notice tone="warn" message={message} />
      <View style={styles.actions}>
        <Button kind="danger" label={t('survey.home.remove')} onPress={remove} />
        <Button kind="quiet" label={t('survey.home.send')} onPress={() => navigation.navigate('Scan', { barcode })} />
      </View>
    </View>
  );
}

/** What became of today's scans that are not tickets. `now` is by the server's clock. */
export function PendingScans({ now }: { now: number }): ReactElement[] {
  const scans = useAppSelector((state) => scansToSettle(state, now), shallowEqual);
  return scans.map(({ scan, setback }) => <ScanNotice key={scan.barcode} scan={scan} setback={setback} />);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.lg },
});
