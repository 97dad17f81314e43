import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { refusalOf } from '#domain/api/failure';
import { Perforation } from '../../../components/survey/Perforation';
import { Button, Card, Notice, Screen, Text } from '../../../components/ui';
import { askToNotify } from '../../../store/alerts/thunks';
import type { Setback } from '../../../store/api/deliver';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectNicknames, ticketNamed } from '../../../store/visits/childrenSlice';
import { addedAs, scanRemoved, selectIsSending, selectPendingScans } from '../../../store/visits/draftsSlice';
import { isWorthRetrying } from '../../../store/visits/scansToSettle';
import { selectTickets } from '../../../store/visits/selectTickets';
import { scanTicket } from '../../../store/visits/thunks';
import { describeFailure } from '../../../utils/describeFailure';
import { useWords } from '../../../utils/strings';
import type { Owner } from './OwnerChoice';
import { OwnerFields } from './OwnerFields';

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
  const pending = useAppSelector(selectPendingScans)[barcode];
  const earlierNickname = useAppSelector(selectNicknames)[barcode];
  const [owner, setOwner] = useState<Owner>({
    forChild: pending?.scan.forChild ?? false,
    ageBand: pending?.scan.childAgeBand ?? null,
    nickname: earlierNickname ?? '',
  });
  const [ageAsked, setAgeAsked] = useState(false);
  const [outcomeHere, setSetback] = useState<Setback | null>(null);
  // The app goes on finding out by itself, so the store has the last word while it still holds the scan.
  const latest = outcomeHere && (pending?.setback ?? outcomeHere);
  const found = useAppSelector(selectTickets).find((ticket) => ticket.barcode === barcode);
  const setback = found && latest && latest.fate !== 'refused' ? addedAs(found) : latest;
  const busy = useAppSelector((state) => selectIsSending(state, barcode));

  async function send(): Promise<void> {
    const { forChild, ageBand } = owner;
    if (forChild && !ageBand) return setAgeAsked(true);
    // Two taps can come before the button has been drawn busy.
    if (dispatch((_dispatch, getState) => selectIsSending(getState(), barcode))) return;
    setSetback(null);
    onSend();
    const nickname = owner.nickname.trim();
    // Scanning a ticket a second time must not take its nickname away.
    if (!found)
      dispatch(ticketNamed({ barcode, child: forChild && ageBand && nickname ? { nickname, ageBand } : null }));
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
        {!isOver && <OwnerFields owner={owner} ageAsked={ageAsked} disabled={busy} onChange={setOwner} />}
      </Card>
      {!isOver && <Button kind="quiet" label={t('survey.scan.another')} disabled={busy} onPress={onRescan} />}
    </Screen>
  );
}
