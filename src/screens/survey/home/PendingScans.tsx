import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { space } from '../../../components/theme';
import { Button, Notice } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { scanRemoved, selectIsSending, type PendingScan } from '../../../store/visits/draftsSlice';
import { hasLapsed, isWorthRetrying, scansToSettle } from '../../../store/visits/scansToSettle';
import { describeFailure } from '../../../utils/describeFailure';
import { useWords } from '../../../utils/strings';

function ScanNotice({ pending, now }: { pending: PendingScan; now: number }): ReactElement {
  const {
    scan: { barcode },
    setback,
  } = pending;
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sending = useAppSelector((state) => selectIsSending(state, barcode));
  const isTooLate = useAppSelector((state) => hasLapsed(state, pending, now));
  if (sending) return <Notice icon="timer-sand" message={t('survey.home.sending', { barcode })} />;

  const message = t(`survey.home.${setback.fate}`, { barcode, reason: describeFailure(setback.failure, t) });
  const remove = (): void => void dispatch(scanRemoved(barcode));
  const dismiss = { label: t('survey.home.dismiss'), onPress: remove };
  if (!isWorthRetrying(setback)) return <Notice tone="error" message={message} action={dismiss} />;
  // A doubt outlasts the day, since the ticket may yet turn out to have been added.
  if (isTooLate && setback.fate !== 'unconfirmed') {
    return <Notice tone="error" message={t('survey.home.lapsed', { barcode })} action={dismiss} />;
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

/** What became of the scans that are not tickets. `now` is by the server's clock. */
export function PendingScans({ now }: { now: number }): ReactElement[] {
  const scans = useAppSelector(scansToSettle, shallowEqual);
  return scans.map((pending) => <ScanNotice key={pending.scan.barcode} pending={pending} now={now} />);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.lg },
});
