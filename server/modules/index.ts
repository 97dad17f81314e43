import type { Module } from '../context.ts';
import { activityRoutes } from './activity/routes.ts';
import { appStatusRoutes } from './appStatus/routes.ts';
import { chainRoutes } from './chain/routes.ts';
import { drawRoutes } from './draws/routes.ts';
import { feedRoutes } from './feed/routes.ts';
import { feedbackRoutes } from './feedback/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { importRoutes } from './imports/routes.ts';
import { satisfactionRoutes } from './satisfaction/routes.ts';
import { storeRoutes } from './stores/routes.ts';
import { deskRoutes } from './waits/desk.routes.ts';
import { waitRoutes } from './waits/routes.ts';
import { meRoutes } from './me/routes.ts';
import { modelRoutes, modelUploadRoutes } from './models/routes.ts';
import { operatorRoutes } from './operators/routes.ts';
import { overviewRoutes } from './overview/routes.ts';
import { pageRoutes } from './pages/routes.ts';
import { stationRoutes } from './stations/routes.ts';
import { ticketRoutes } from './tickets/routes.ts';

// prettier-ignore
export const MODULES: Module[] = [
  healthRoutes,
  storeRoutes,
  chainRoutes,
  appStatusRoutes,
  waitRoutes,
  deskRoutes,
  feedRoutes,
  satisfactionRoutes,
  modelRoutes,
  modelUploadRoutes,
  stationRoutes,
  meRoutes,
  ticketRoutes,
  drawRoutes,
  feedbackRoutes,
  operatorRoutes,
  activityRoutes,
  importRoutes,
  overviewRoutes,
  pageRoutes,
];
