import type { CameraAccess, CameraPermission } from './cameraPermission.types';

const ACCESS: Record<PermissionState, CameraAccess> = { prompt: 'undetermined', granted: 'granted', denied: 'denied' };

export const cameraPermission: CameraPermission = {
  async check() {
    try {
      return ACCESS[(await navigator.permissions.query({ name: 'camera' })).state];
    } catch {
      // Not every browser can be asked about the camera.
      return 'undetermined';
    }
  },

  async request() {
    if ((await cameraPermission.check()) === 'granted') return 'granted';
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      // A missing or busy camera is no refusal. The camera view says what is wrong.
      return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'granted';
    }
  },
};
