import type { ClientConfig } from '#domain/api/clientConfig';

/** On a phone these come from the native project as the root view's props; in a browser, from the server. */
export interface AppConfig extends Pick<ClientConfig, 'emulators' | 'mapTiles'> {
  /** With no trailing slash. */
  apiUrl: string;
  /** The native map crashes without a key, so it is mounted only when this is true. */
  hasMapsKey: boolean;
  /** A phone reads Bugsnag's key natively, so there only the presence of this value matters. */
  bugsnag: ClientConfig['bugsnag'];
  /** Null on a phone, where Firebase starts from its own configuration file. */
  firebase: ClientConfig['firebase'] | null;
}

let current: AppConfig | undefined;

export function setAppConfig(config: AppConfig): void {
  current = config;
}

export function appConfig(): AppConfig {
  if (!current) throw new Error('The app configuration was read before the app started');
  return current;
}
