import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { refusalOf } from '#domain/api/failure';
import { CHILD_AGE_BANDS, type ChildAgeBand } from '#domain/vocabulary';
import { Perforation } from '../../../components/survey/Perforation';
import { Button, Card, Notice, optionsOf, Screen, Select, Text } from '../../../components/ui';
import { askToNotify } from '../../../store/alerts/thunks';
import type { Setback } from '../../../store/api/deliver';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addedAs, scanRemoved, selectIsSending, selectPendingScans } from '../../../store/visits/draftsSlice';
import { isWorthRetrying } from '../../../store/visits/scansToSettle';
import { selectTicketsCopy } from '../../../store/visits/slice';
import { scanTicket } from '../../../store/visits/thunks';
import { describeFailure } from '../../../utils/describeFailure';
import { useWords } from '../../../utils/strings';
import { OwnerChoice } from './OwnerChoice';

interface ConfirmTicketProps {
  barcode: string;
  onBack(): void;
  onSend(): void;
  onAdded(): void;
  onRescan(): void;
}

export function ConfirmTicket({ barcode, onBack, onSend, onAdded, onRescan }: ConfirmTicketProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const earlier = useAppSelector(selectPendingScans)[barcode]?.scan;
  const [forChild, setForChild] = useState(earlier?.forChild ?? false);
  const [ageBand, setAgeBand] = useState<ChildAgeBand | null>(earlier?.childAgeBand ?? null);
  const [ageAsked, setAgeAsked] = useState(false);
  const [lastSetback, setSetback] = useState<Setback | null>(null);
  // After a lost reply the app finds out by itself, and is then no longer in doubt.
  const found = useAppSelector(selectTicketsCopy)?.data.find((ticket) => ticket.barcode === barcode);
  const setback = found && lastSetback?.fate === 'unconfirmed' ? addedAs(found) : lastSetback;
  const busy = useAppSelector((state) => selectIsSending(state, barcode));

  async function send(): Promise<void> {
    if (forChild && !ageBand) return setAgeAsked(true);
    // Two taps can come before the button has been drawn busy.
    if (dispatch((_dispatch, getState) => selectIsSending(getState(), barcode))) return;
    setSetback(null);
    onSend();
    const outcome = await dispatch(scanTicket({ barcode, forChild, ...(forChild && { childAgeBand: ageBand }) }));
    // Asked now, when the reason for it is plain.
    if (!outcome || refusalOf(outcome.failure, 'key_reused')) void dispatch(askToNotify());
    if (!outcome) return onAdded();
    setSetback(outcome);
    // A refusal that is read here need not be told again on Survey home.
    if (!isWorthRetrying(outcome) && navigation.isFocused()) dispatch(scanRemoved(barcode));
  }

  const reason = setback && describeFailure(setback.failure, t);
  const isOver = !!setback && !isWorthRetrying(setback);
  const wasAdded = !!refusalOf(setback?.failure, 'key_reused');
  const footer = wasAdded ? (
    <Button kind="primary" label={t('common.ok')} onPress={onBack} />
  ) : isOver ? (
    <Button kind="primary" icon="barcode-scan" label={t('survey.scan.another')} onPress={onRescan} />
  ) : (
    <>
      {setback?.fate === 'unconfirmed' && <Notice tone="warn" message={t('survey.scan.unconfirmed')} />}
      {setback?.fate === 'notSent' && <Notice tone="error" message={t('survey.scan.notSent', { reason: reason! })} />}
      <Button kind="primary" label={t(setback ? 'common.retry' : 'survey.scan.add')} busy={busy} onPress={send} />
    </>
  );

  return (
    <Screen title={t('survey.scan.title')} onBack={onBack} footer={footer}>
      <Card>
        <View>
          <Text variant="label" color="inkSoft" center>
            {t('survey.scan.code')}
          </Text>
          <Text variant="title" center>
            {barcode}
          </Text>
        </View>
        <Perforation />
        {setback?.fate === 'refused' && <Notice tone={isOver && !wasAdded ? 'error' : 'warn'} message={reason!} />}
        {!isOver && <OwnerChoice forChild={forChild} disabled={busy} onChange={setForChild} />}
        {!isOver && forChild && (
          <Select
            label={t('survey.scan.childAge')}
            options={optionsOf(CHILD_AGE_BANDS, (band) => t(`common.ageBand.${band}`))}
            value={ageBand}
            disabled={busy}
            onChange={setAgeBand}
            error={ageAsked && !ageBand ? t('survey.scan.chooseAge') : undefined}
          />
        )}
      </Card>
      {!isOver && <Button kind="quiet" label={t('survey.scan.another')} disabled={busy} onPress={onRescan} />}
    </Screen>
  );
}
