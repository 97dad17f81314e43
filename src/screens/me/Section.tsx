import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../components/theme';
import { Text } from '../../components/ui';

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {hint && (
          <Text variant="caption" color="inkSoft">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Fields side by side, or one above the other when text is large. */
export function FieldRow({ shares, children }: { shares: number[]; children: ReactNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map((field, index) => (
        <View key={index} style={[{ flexGrow: shares[index] }, styles.cell]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  section: {
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopWidth: 2,
    borderTopColor: colors.ink,
  },
  row: { flexDirection: largeText ? 'column' : 'row', gap: space.md },
  cell: largeText ? { flexGrow: 0 } : { flexBasis: 0 },
}));
