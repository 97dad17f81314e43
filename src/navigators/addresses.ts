import type { Addresses } from './addresses.types';

/** A phone's screens have no addresses. The only link that opens the app is the sign-in link. */
export const addresses: Addresses = undefined;
