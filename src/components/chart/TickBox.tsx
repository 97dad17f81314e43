import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../theme';
import { Icon, Text, Touchable } from '../ui';

interface TickBoxProps {
  label: string;
  value: boolean;
  /** Why it cannot be ticked just now. */
  whyNot?: string;
  onChange(value: boolean): void;
}

export function TickBox({ label, value, whyNot, onChange }: TickBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-label={label}
        disabled={!value && !!whyNot}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, value && styles.ticked]}>
          {value && <Icon name="check" size={18} color="onAccent" />}
        </View>
        <Text variant={value ? 'strong' : 'body'} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {!!whyNot && (
        <Text variant="caption" color="inkSoft" style={styles.whyNot}>
          {whyNot}
        </Text>
      )}
    </View>
  );
}

const BOX = 24;

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 4,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
  whyNot: { marginTop: -space.sm, marginLeft: BOX + space.md },
}));
