import type { AppConfig } from './config';

/** Every call does nothing until `start` has been given a key. */
export interface CrashReporter {
  start(settings: AppConfig['bugsnag']): void;
  report(error: unknown): void;
  noteScreen(name: string): void;
}
