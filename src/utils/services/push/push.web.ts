import type { Push } from './push.types';

/** A browser is not registered for pushes, so its account's token is left as it is. */
export const push: Push = {
  token: async () => null,
  onTokenRefresh: () => () => undefined,
  revokeToken: async () => undefined,
};
