import type { ReactElement } from 'react';
import { NeedsCurrentApp } from '../screens/appStatus/NeedsCurrentApp';
import type { RootRoutes, TabRoutes } from './routes';

type RouteName = keyof RootRoutes | keyof TabRoutes;

const NEED_THE_SERVER: RouteName[] = ['Forecast', 'Survey', 'Map', 'Scan', 'SurveyGame', 'Stamps', 'StoreDetail'];

export const needsServer = (name: string): boolean => NEED_THE_SERVER.includes(name as RouteName);

/** The screen itself, or in an app that is too old for it, the request to update. */
export const unlessTooOld = (name: RouteName, screen: ReactElement, onBack?: () => void): ReactElement =>
  needsServer(name) ? <NeedsCurrentApp onBack={onBack}>{screen}</NeedsCurrentApp> : screen;
