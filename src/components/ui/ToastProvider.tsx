import { createContext, use, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { makeStyles, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SHOWN_FOR_MS = 2500;

type ShowToast = (message: string, icon?: IconName) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Says briefly how a tap turned out, over the title. A failure that needs action belongs in a `Notice`, which stays. */
export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; icon: IconName } | null>(null);
  const show = useCallback<ShowToast>((message, icon = 'check') => setToast({ message, icon }), []);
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
          <Icon name={toast.icon} size={18} color="paper" />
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
