import NetInfo from '@react-native-community/netinfo';
import { SERVER_TIME_HEADER } from '#domain/time';
import { appConfig } from '../services/config';
import type { WatchNetwork } from './network.types';

export const watchNetwork: WatchNetwork = (listener) => {
  // NetInfo would otherwise poll a Google address. Our header tells the server from a Wi-Fi sign-in page.
  NetInfo.configure({
    reachabilityUrl: `${appConfig().apiUrl}/healthz`,
    reachabilityTest: async (response) => response.headers.has(SERVER_TIME_HEADER),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
};
