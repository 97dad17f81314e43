import type { Module } from '../context.ts';
import { healthRoutes } from './health.ts';

// prettier-ignore
export const MODULES: Module[] = [
  healthRoutes,
];
