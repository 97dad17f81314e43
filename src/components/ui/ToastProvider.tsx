import { createContext, use, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { makeStyles, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_FOR_MS = 2500;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Says briefly that something worked, over the title, where it hides no main action. A failure belongs in a `Notice`, which stays. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { top: insets.top + space.sm }]}>
          <Icon name="check" size={18} color="paper" />
          <Text variant="label" color="paper" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
