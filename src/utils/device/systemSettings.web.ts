import type { OpenSystemSettings } from './systemSettings.types';

export const openSystemSettings: OpenSystemSettings = async () => false;
