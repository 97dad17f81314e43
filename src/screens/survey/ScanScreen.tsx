import { useEffect, useState, type ReactElement } from 'react';
import { Screen, useDiscardGuard } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTypedBarcode, typed } from '../../store/session/typingSlice';
import { selectPendingScans } from '../../store/visits/draftsSlice';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useWords } from '../../utils/strings';
import { CodeEntry } from './scan/CodeEntry';
import { ConfirmTicket } from './scan/ConfirmTicket';
import { Viewfinder } from './scan/Viewfinder';
import { withAccount } from './withAccount';

function Scan({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useWords();
  // The route outlasts a change of account, and the scan that it names does not.
  const kept = useAppSelector(selectPendingScans)[route.params?.barcode ?? ''];
  const [barcode, setBarcode] = useState(kept?.scan.barcode ?? null);
  const text = useAppSelector(selectTypedBarcode);
  const setText = (typedText: string): void => void dispatch(typed({ barcode: typedText }));
  const [added, setAdded] = useState(false);
  // Typed text leaves the field when it is sent, and comes back to be corrected if the server refuses it.
  const [sentText, setSentText] = useState('');
  useDiscardGuard(text.trim() !== '', () => setText(''));

  useAnnouncement(added ? t('survey.scan.added') : undefined);
  useEffect(() => {
    if (added && navigation.isFocused()) navigation.goBack();
  }, [added, navigation]);

  if (barcode) {
    return (
      <ConfirmTicket
        barcode={barcode}
        onBack={navigation.goBack}
        onSend={() => {
          if (text) setSentText(text);
          setText('');
        }}
        onAdded={() => setAdded(true)}
        onRescan={() => {
          setBarcode(null);
          setText(text || sentText);
          setSentText('');
        }}
      />
    );
  }
  return (
    <Screen title={t('survey.scan.title')} onBack={navigation.goBack}>
      <Viewfinder
        onTicket={(scanned) => {
          setText('');
          setBarcode((first) => first ?? scanned);
        }}
      />
      <CodeEntry text={text} onChange={setText} onTicket={setBarcode} />
    </Screen>
  );
}

export const ScanScreen = withAccount('survey.scan.title', Scan);
