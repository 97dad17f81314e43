import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ChartListScreen } from '../screens/charts/ChartListScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { SurveyHomeScreen } from '../screens/survey/SurveyHomeScreen';
import { MapTabs } from './MapTabs';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Chart" component={ChartListScreen} />
      <Tab.Screen name="Forecast" component={ForecastScreen} />
      <Tab.Screen name="Survey" component={SurveyHomeScreen} />
      <Tab.Screen name="Map" component={MapTabs} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
