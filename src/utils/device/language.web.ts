import { languageAmong } from '#domain/languages';
import type { DeviceLanguage, ShowLanguage, WatchDeviceLanguage } from './language.types';

const KEPT_AS = 'handed-on-language';

/** A public page hands its language on in the address. The next screen's address drops it, so the tab keeps it. */
function languageHandedOn(): string | null {
  const inAddress = new URLSearchParams(location.search).get('language');
  try {
    if (inAddress) sessionStorage.setItem(KEPT_AS, inAddress);
    return sessionStorage.getItem(KEPT_AS);
  } catch {
    // The browser refuses storage.
    return inAddress;
  }
}

const handedOn = languageHandedOn();

export const deviceLanguage: DeviceLanguage = () => languageAmong([handedOn ?? '', ...navigator.languages]);

export const showLanguage: ShowLanguage = (language, appName) => {
  document.title = appName;
  document.documentElement.lang = language;
};

export const watchDeviceLanguage: WatchDeviceLanguage = (onChange) => {
  addEventListener('languagechange', onChange);
  return () => removeEventListener('languagechange', onChange);
};
