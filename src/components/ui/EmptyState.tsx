import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** An icon's name, or a drawing. */
  picture: IconName | ReactElement;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {typeof picture === 'string' ? (
        <View style={styles.disc}>
          <Icon name={picture} size={36} color="inkSoft" />
        </View>
      ) : (
        picture
      )}
      <Text variant="heading" role="heading" center>
        {title}
      </Text>
      {message && (
        <Text color="inkSoft" center style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  message: { maxWidth: 320 },
  actions: { marginTop: space.md, gap: space.sm, minWidth: 180, maxWidth: '100%' },
}));
