import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ContextType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DOUBLE_TAP_MS } from '../../utils/doubleTap';
import { useHasElapsed } from '../../utils/hooks/useHasElapsed';
import { useWords, type T } from '../../utils/strings';
import { space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null for a plain message with one button. */
  cancelLabel?: string | null;
}

/** Worded as it is drawn, so that it follows a change of language. */
type Asked = (t: T) => Question;
type Confirm = (question: Asked) => Promise<boolean>;
type AskingScreen = ContextType<typeof NavigationContext>;
type Ask = (question: Asked, screen: AskingScreen) => Promise<boolean>;

const ConfirmContext = createContext<Ask>(() => Promise.reject(new Error('useConfirm needs a ConfirmProvider')));

/** Asks a question, and resolves to whether the answer was yes. Leaving the screen that asked counts as no. */
export function useConfirm(): Confirm {
  const ask = use(ConfirmContext);
  const screen = use(NavigationContext);
  return useCallback((question) => ask(question, screen), [ask, screen]);
}

/** A question may come up late, under a finger that has grown impatient. */
function YesButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button kind="primary" disabled={!useHasElapsed(DOUBLE_TAP_MS)} {...props} />;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState<{ asked: Asked; screen: AskingScreen } | null>(null);
  const question = open?.asked(t);
  const settle = useRef<(confirmed: boolean) => void>(undefined);

  const ask = useCallback<Ask>((asked, screen) => {
    settle.current?.(false);
    setOpen({ asked, screen });
    return new Promise((resolve) => (settle.current = resolve));
  }, []);

  const answer = (confirmed: boolean): void => {
    setOpen(null);
    settle.current?.(confirmed);
  };

  return (
    <ConfirmContext value={ask}>
      {children}
      {open && question && (
        <NavigationContext value={open.screen}>
          <Sheet title={question.title} onClose={() => answer(false)}>
            <ScrollView contentContainerStyle={styles.body}>
              {!!question.message && <Text style={styles.message}>{question.message}</Text>}
              <YesButton label={question.confirmLabel} onPress={() => answer(true)} />
              {question.cancelLabel !== null && (
                <Button label={question.cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
              )}
            </ScrollView>
          </Sheet>
        </NavigationContext>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  message: { marginBottom: space.md },
});
