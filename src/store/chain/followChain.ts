import type { BackgroundTask } from '../types';
import { chainApi } from './endpoints';

/** Asks at each start, and again whenever the app returns to the front or the network comes back. */
export const followChain: BackgroundTask = ({ dispatch }) => dispatch(chainApi.endpoints.chain.initiate()).unsubscribe;
