import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

// In a browser, params are written into the address, so they hold strings only.

export type MapRoutes = { Stores: undefined; Satisfaction: undefined };

export type TabRoutes = {
  Chart: undefined;
  Forecast: { storeId?: string } | undefined;
  Survey: undefined;
  Map: NavigatorScreenParams<MapRoutes> | undefined;
  Me: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: { then: 'Survey' | 'DeleteAccount' } | undefined;
  DeleteAccount: undefined;
  Scan: { barcode: string } | undefined;
  SurveyGame: { ticketId: string };
  Stamps: { earned: string; score?: 'low' } | undefined;
  StoreDetail: { storeId: string };
  ChartEditor: undefined;
  ChartCamera: undefined;
  ModelPicker: undefined;
  ShowChart: { chartId: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
