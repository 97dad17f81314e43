import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../../utils/strings';
import { space, useTheme } from '../theme';

export function Loading(): ReactElement {
  const { colors } = useTheme();
  const { t } = useWords();
  return <ActivityIndicator size="large" color={colors.inkSoft} aria-label={t('common.loading')} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: space.xxl } });
