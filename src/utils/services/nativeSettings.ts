import type { AppConfig } from './config';

/** What MainActivity and AppDelegate pass to the root view. An unset text is empty. */
export interface NativeSettings {
  apiUrl: string;
  emulatorUrl: string;
  bugsnagKey: string;
  hasMapsKey: boolean;
}

export function configFromNative(settings: NativeSettings, isDebugBuild: boolean): AppConfig {
  const { apiUrl, emulatorUrl, bugsnagKey, hasMapsKey } = settings;
  if (!isDebugBuild && !apiUrl.startsWith('https://')) throw new Error('A release build needs an https:// API address');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    emulators: isDebugBuild && emulatorUrl ? { authUrl: emulatorUrl, storageUrl: emulatorUrl } : null,
    bugsnag: bugsnagKey ? { apiKey: bugsnagKey, notifyUrl: null } : null,
    hasMapsKey,
    mapTiles: null,
    firebase: null,
  };
}
