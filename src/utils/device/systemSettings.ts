import { Linking } from 'react-native';
import type { OpenSystemSettings } from './systemSettings.types';

export const openSystemSettings: OpenSystemSettings = async () => {
  try {
    await Linking.openSettings();
    return true;
  } catch {
    return false;
  }
};
