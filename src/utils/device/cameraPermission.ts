import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { CameraAccess, CameraPermission } from './cameraPermission.types';

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const cameraPermission: CameraPermission = {
  check: async () => ACCESS[VisionCamera.cameraPermissionStatus],
  async request() {
    if (VisionCamera.cameraPermissionStatus === 'authorized') return 'granted';
    // Android rejects when no activity is in front to show the prompt.
    const granted = await VisionCamera.requestCameraPermission().catch(() => false);
    return granted ? 'granted' : 'denied';
  },
};
