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

const BandHeightContext = createContext<(height: number) => void>(() => undefined);

/** Says briefly how a tap turned out. A failure that needs action belongs in a `Notice`, which stays. */
export function useToast(): ShowToast {
  return use(ToastContext);
}

/** Goes round what lies on the tab bar, so that a toast comes above it. */
export function ClearOfToasts({ children }: { children: ReactNode }): ReactElement {
  const setHeight = use(BandHeightContext);
  useEffect(() => () => setHeight(0), [setHeight]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: Message; icon: IconName } | null>(null);
  const [bandHeight, setBandHeight] = useState(0);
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
      {/* An absolute place ignores its parent's padding, which is how the shell avoids the keyboard. */}
      <View style={styles.aboveKeyboard}>
        <BandHeightContext value={setBandHeight}>{children}</BandHeightContext>
        {toast && (
          <View role="status" style={[styles.toast, { bottom: insets.bottom + ABOVE_THE_BARS + bandHeight }]}>
            <Icon name={toast.icon} size={20} color="good" />
            <Text variant="label" style={styles.message}>
              {message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  aboveKeyboard: { flex: 1 },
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
