import { languageAmong } from '#domain/languages';
import type { DeviceLanguage, ShowLanguage, WatchDeviceLanguage } from './language.types';

// A public page hands its language on in the address.
const handedOn = new URLSearchParams(location.search).get('language');

export const deviceLanguage: DeviceLanguage = () => languageAmong([handedOn ?? '', ...navigator.languages]);

export const showLanguage: ShowLanguage = (language, appName) => {
  document.title = appName;
  document.documentElement.lang = language;
};

export const watchDeviceLanguage: WatchDeviceLanguage = (onChange) => {
  addEventListener('languagechange', onChange);
  return () => removeEventListener('languagechange', onChange);
};
