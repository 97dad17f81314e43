import type { AppConfig } from './config';

export type StartFirebase = (config: AppConfig) => void;
