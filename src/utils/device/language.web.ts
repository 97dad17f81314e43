import { languageAmong } from '#domain/languages';
import type { DeviceLanguage, ShowLanguage, WatchDeviceLanguage } from './language.types';

export const deviceLanguage: DeviceLanguage = () => languageAmong(navigator.languages);

export const showLanguage: ShowLanguage = (language, appName) => {
  document.title = appName;
  document.documentElement.lang = language;
};

export const watchDeviceLanguage: WatchDeviceLanguage = (onChange) => {
  addEventListener('languagechange', onChange);
  return () => removeEventListener('languagechange', onChange);
};
