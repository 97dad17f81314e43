import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, size, space } from '../components/theme';
import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { StatusBand } from '../screens/appStatus/StatusBand';
import { useKeyboardOpen } from '../utils/hooks/useKeyboardOpen';
import { useWords } from '../utils/strings';
import type { TabRoutes } from './routes';
import { needsServer } from './unlessTooOld';

const ICONS: Record<keyof TabRoutes, [idle: IconName, chosen: IconName]> = {
  Chart: ['content-cut', 'content-cut'],
  Forecast: ['chart-box-outline', 'chart-box'],
  Survey: ['ticket-confirmation-outline', 'ticket-confirmation'],
  Map: ['map-marker-outline', 'map-marker'],
  Me: ['account-outline', 'account'],
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useWords();
  if (useKeyboardOpen()) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <StatusBand offersUpdate={!needsServer(state.routes[state.index]!.name)} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const chosen = index === state.index;
          const color = chosen ? 'accent' : 'inkSoft';
          const open = (): void => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!chosen && !event.defaultPrevented) navigation.navigate(name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={chosen}
              aria-label={t(`common.tabs.${name}`)}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.mark, chosen && styles.chosenMark]} />
              <Icon name={ICONS[name][chosen ? 1 : 0]} size={24} color={color} />
              <Text
                color={color}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingBottom: space.sm },
  mark: { width: 32, height: 3, marginTop: -1, marginBottom: 6 },
  chosenMark: { backgroundColor: colors.accent },
  // Five labels share one row, so they barely grow, as in the system's own tab bars.
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
}));
