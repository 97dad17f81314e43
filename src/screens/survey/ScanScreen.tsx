import { useEffect, useState, type ReactElement } from 'react';
import { Screen, useDiscardGuard, useToast } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { askToNotify } from '../../store/alerts/thunks';
import { useAppDispatch } from '../../store/hooks';
import { strings } from '../../utils/strings';
import { CodeEntry } from './scan/CodeEntry';
import { ConfirmTicket } from './scan/ConfirmTicket';
import { Viewfinder } from './scan/Viewfinder';
import { withAccount } from './withAccount';

const words = strings.survey.scan;

function Scan({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [barcode, setBarcode] = useState(route.params?.barcode ?? null);
  const [typed, setTyped] = useState('');
  const [added, setAdded] = useState(false);
  const [tried, setTried] = useState(false);
  useDiscardGuard(typed.trim() !== '' && !tried);

  useEffect(() => {
    if (!added) return;
    toast(words.added);
    if (navigation.isFocused()) navigation.goBack();
    // Asked now, when the reason for it is plain.
    void dispatch(askToNotify());
  }, [added, dispatch, navigation, toast]);

  if (barcode) {
    return (
      <ConfirmTicket
        barcode={barcode}
        onBack={navigation.goBack}
        onSend={() => setTried(true)}
        onAdded={() => setAdded(true)}
        onRescan={() => {
          setBarcode(null);
          setTried(false);
        }}
      />
    );
  }
  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <Viewfinder
        onTicket={(scanned) => {
          setTyped('');
          setBarcode((first) => first ?? scanned);
        }}
      />
      <CodeEntry text={typed} onChange={setTyped} onTicket={setBarcode} />
    </Screen>
  );
}

export const ScanScreen = withAccount(words.title, Scan);
