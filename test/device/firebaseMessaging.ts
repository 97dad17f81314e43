import { act } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { emitFirebaseEvent } from '../app/firebaseApp';

/** Firebase Cloud Messaging on the phone. */
export const messaging = {
  /** Null makes `getToken` fail, as it does without Play services or an APNs token. */
  token: null as string | null,
  revoked: [] as string[],
  async refreshToken(token: string) {
    messaging.token = token;
    await act(async () => emitFirebaseEvent('messaging_token_refresh', { token }));
  },
};

NativeModules.NativeRNFBTurboMessaging = {
  getConstants: () => ({ isAutoInitEnabled: false, isDeliveryMetricsExportToBigQueryEnabled: false }),
  async getToken() {
    if (messaging.token) return messaging.token;
    throw Object.assign(new Error('SERVICE_NOT_AVAILABLE'), { userInfo: { code: 'unknown' } });
  },
  async deleteToken() {
    if (messaging.token) messaging.revoked.push(messaging.token);
  },
};

beforeEach(() => {
  Object.assign(messaging, { token: 'push-token-1', revoked: [] });
});
