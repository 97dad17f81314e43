import type { Ref } from 'react';
import type { TemporaryPhoto } from '../../utils/device/photoFiles.types';

export type Facing = 'front' | 'back';

export interface SelfieCameraHandle {
  takePhoto(): Promise<TemporaryPhoto>;
}

/** A viewfinder that fills its parent. Mount it only once the camera is allowed. */
export interface SelfieCameraProps {
  ref: Ref<SelfieCameraHandle>;
  facing: Facing;
  isActive: boolean;
  onReady(): void;
  onUnavailable(): void;
}
