import { createContext, use, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useWords, type T } from '../../utils/strings';
import { makeStyles, size, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SHOWN_FOR_MS = 2500;
/** Clear of the tab bar, and of a screen's footer. */
const ABOVE_THE_BARS = 84;

/** Worded as it is drawn, so that it follows a change of language. */
type Message = (t: T) => string;
/** Null takes away the one that shows. */
type ShowToast = (message: Message | null, icon?: IconName) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Says briefly how a tap turned out. A failure that needs action belongs in a `Notice`, which stays. */
export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: Message; icon: IconName } | null>(null);
  const show = useCallback<ShowToast>(
    (message, icon = 'check-circle-outline') => setToast(message && { message, icon }),
    [],
  );
  const { t } = useWords();
  const message = toast?.message(t);
  useAnnouncement(message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + ABOVE_THE_BARS }]}>
          <Icon name={toast.icon} size={20} color="good" />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A band from edge to edge, a shape that no button has.
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.contentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.good,
    backgroundColor: colors.goodSoft,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
