import type { Language } from '#domain/languages';

export type DeviceLanguage = () => Language;

/** Tells the platform which language is on screen, for its screen reader and its choice of glyphs. */
export type ShowLanguage = (language: Language, appName: string) => void;

/** Calls back when the device's language may have changed. Returns how to stop. */
export type WatchDeviceLanguage = (onChange: () => void) => () => void;
