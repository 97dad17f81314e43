import type { Module } from '../context.ts';
import { healthRoutes } from './health.ts';
import { satisfactionRoutes } from './satisfaction/routes.ts';
import { storeRoutes } from './stores/routes.ts';
import { waitRoutes } from './waits/routes.ts';
import { modelRoutes } from './models/routes.ts';
import { stationRoutes } from './stations/routes.ts';

// prettier-ignore
export const MODULES: Module[] = [
  healthRoutes,
  storeRoutes,
  waitRoutes,
  satisfactionRoutes,
  modelRoutes,
  stationRoutes,
];
