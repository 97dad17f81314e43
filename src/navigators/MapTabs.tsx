import { createMaterialTopTabNavigator, type MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../components/theme';
import { Text, Touchable } from '../components/ui';
import { MapFrame } from '../screens/stores/MapFrame';
import { SatisfactionMapScreen } from '../screens/stores/SatisfactionMapScreen';
import { StoresMapScreen } from '../screens/stores/StoresMapScreen';
import { useWords } from '../utils/strings';
import type { MapRoutes } from './routes';

const TopTab = createMaterialTopTabNavigator<MapRoutes>();

// A sideways drag has to pan the map, not turn the page.
const OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false };

export function MapTabs(): ReactElement {
  return (
    <MapFrame>
      <TopTab.Navigator tabBar={(props) => <TopTabBar {...props} />} screenOptions={OPTIONS}>
        <TopTab.Screen name="Stores" component={StoresMapScreen} />
        <TopTab.Screen name="Satisfaction" component={SatisfactionMapScreen} />
      </TopTab.Navigator>
    </MapFrame>
  );
}

function TopTabBar({ state, navigation }: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const chosen = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={chosen}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text variant="heading" color={chosen ? 'accent' : 'inkSoft'} numberOfLines={1}>
              {t(`map.tabs.${name as keyof MapRoutes}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.accent },
}));
