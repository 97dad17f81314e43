import { createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { RootRoutes } from './routes';

export const Stack = createStackNavigator<RootRoutes>();

/** For navigation that starts outside a screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
