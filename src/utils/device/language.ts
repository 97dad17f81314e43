import { getLocales } from 'react-native-localize';
import { languageAmong } from '#domain/languages';
import { watchForeground } from './foreground';
import type { DeviceLanguage, ShowLanguage, WatchDeviceLanguage } from './language.types';

export const deviceLanguage: DeviceLanguage = () => languageAmong(getLocales().map((locale) => locale.languageTag));

/** A phone has no such setting for a whole app. */
export const showLanguage: ShowLanguage = () => undefined;

/** The language is changed in the system's settings, so while the app is out of sight. */
export const watchDeviceLanguage: WatchDeviceLanguage = (onChange) => watchForeground(onChange);
