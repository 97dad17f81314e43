import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ChartListScreen } from '../screens/charts/ChartListScreen';
import { later } from './later';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { unlessTooOld } from './unlessTooOld';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene>{unlessTooOld(route.name, children)}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Chart" component={ChartListScreen} />
      <Tab.Screen name="Forecast" component={later('ForecastScreen')} />
      <Tab.Screen name="Survey" component={later('SurveyHomeScreen')} />
      <Tab.Screen name="Map" component={later('MapTabs')} />
      <Tab.Screen name="Me" component={later('MeScreen')} />
    </Tab.Navigator>
  );
}
