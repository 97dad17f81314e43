import { deleteToken, getMessaging, getToken, onTokenRefresh } from '@react-native-firebase/messaging';
import type { Push } from './push.types';

// Both calls fail with no network, no Play services or no APNs token. Nothing else depends on them.
export const push: Push = {
  token: () => getToken(getMessaging()).catch(() => null),
  onTokenRefresh: (listener) => onTokenRefresh(getMessaging(), listener),
  revokeToken: () => deleteToken(getMessaging()).catch(() => undefined),
};
