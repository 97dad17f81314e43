import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../utils/strings';
import { makeStyles, radius, size, space, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { TapArea } from './TapArea';
import { Text } from './Text';
import { useSheetTurn } from './useSheetTurn';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the full height, so that it does not jump as its content changes. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel over the bottom of the screen, shown for as long as it is mounted. Its content does its own scrolling. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const { reducedMotion } = useTheme();
  if (!useSheetTurn(onClose)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <TapArea onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.contentWidth,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  tall: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
}));
