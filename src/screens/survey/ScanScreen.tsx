import { useEffect, useState, type ReactElement } from 'react';
import { Screen, useDiscardGuard } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { askToNotify } from '../../store/alerts/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTypedBarcode, typed } from '../../store/session/typingSlice';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { strings } from '../../utils/strings';
import { CodeEntry } from './scan/CodeEntry';
import { ConfirmTicket } from './scan/ConfirmTicket';
import { Viewfinder } from './scan/Viewfinder';
import { withAccount } from './withAccount';

const words = strings.survey.scan;

function Scan({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const dispatch = useAppDispatch();
  const [barcode, setBarcode] = useState(route.params?.barcode ?? null);
  const text = useAppSelector(selectTypedBarcode);
  const setText = (typedText: string): void => void dispatch(typed({ barcode: typedText }));
  const [added, setAdded] = useState(false);
  // Typed text leaves the field when it is sent, and comes back to be corrected if the server refuses it.
  const [sentText, setSentText] = useState('');
  useDiscardGuard(text.trim() !== '', () => setText(''));

  useAnnouncement(added ? words.added : undefined);
  useEffect(() => {
    if (!added) return;
    if (navigation.isFocused()) navigation.goBack();
    // Asked now, when the reason for it is plain.
    void dispatch(askToNotify());
  }, [added, dispatch, navigation]);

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
    <Screen title={words.title} onBack={navigation.goBack}>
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

export const ScanScreen = withAccount(words.title, Scan);
