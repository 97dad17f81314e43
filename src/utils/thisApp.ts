import { Platform } from 'react-native';
import { version } from '../../package.json';

export const THIS_APP = { platform: Platform.OS, version };
