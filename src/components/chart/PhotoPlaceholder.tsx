import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Icon, Text, type IconName } from '../ui';

export function PhotoPlaceholder({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={32} color="inkSoft" />
      <Text variant="caption" color="inkSoft" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.lg },
});
