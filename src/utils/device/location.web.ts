import type { LocationAdapter } from './location.types';
import { readPosition } from './readPosition';

export const location: LocationAdapter = {
  async locate({ mayAsk }) {
    if (!mayAsk) {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (state !== 'granted') return { failure: 'denied' };
    }
    return readPosition(navigator.geolocation);
  },
};
