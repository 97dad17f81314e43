import { createContext, use, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { strings } from '../../utils/strings';
import { space } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null for a plain message with one button. */
  cancelLabel?: string | null;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.reject(new Error('useConfirm needs a ConfirmProvider')));

/** Asks a question, and resolves to whether the answer was yes. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<Question | null>(null);
  const settle = useRef<(confirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>((asked) => {
    settle.current?.(false);
    setQuestion(asked);
    return new Promise((resolve) => (settle.current = resolve));
  }, []);

  const answer = (confirmed: boolean): void => {
    setQuestion(null);
    settle.current?.(confirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          <ScrollView contentContainerStyle={styles.body}>
            {!!question.message && <Text style={styles.message}>{question.message}</Text>}
            <Button kind="primary" label={question.confirmLabel} onPress={() => answer(true)} />
            {question.cancelLabel !== null && (
              <Button label={question.cancelLabel ?? strings.common.cancel} onPress={() => answer(false)} />
            )}
          </ScrollView>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  message: { marginBottom: space.md },
});
