import { asyncStorage } from './asyncStorage';
import type { DeviceStorage } from './deviceStorage.types';

const otherTabs = new BroadcastChannel('haircut-salon-storage');

export const deviceStorage: DeviceStorage = {
  keys: () => asyncStorage.getAllKeys(),
  read: (key) => asyncStorage.getItem(key),
  async write(key, value) {
    await asyncStorage.setItem(key, value);
    otherTabs.postMessage(key);
  },
  onWrittenElsewhere(listener) {
    const onMessage = (event: MessageEvent<string>): void => listener(event.data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
