import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../utils/strings';
import { makeStyles, size, space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Given on a pushed screen, which has a back button and no tab bar below it. */
  onBack?(): void;
  /** At the end of the title row. */
  actions?: ReactNode;
  /** Stays in reach below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls or pans by itself. It gets no gutter. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ title, onBack, actions, footer, fixed, scrollRef, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  // A screen can still be tapped while it slides away.
  const goBack = (): void => void (navigation?.isFocused() !== false && onBack?.());
  const bottom = onBack ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[styles.column, styles.header, !!onBack && styles.pushedHeader]}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
        <Text variant={onBack ? 'heading' : 'title'} role="heading" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {fixed ? (
        <View style={[styles.column, styles.fill, !footer && { paddingBottom: bottom }]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.column, styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footerBar, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  column: { width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  pushedHeader: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.sm },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
