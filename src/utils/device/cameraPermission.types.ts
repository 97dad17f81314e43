export type CameraAccess = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  /** Never prompts. */
  check(): Promise<CameraAccess>;
  /** Prompts if the system still allows it. */
  request(): Promise<Exclude<CameraAccess, 'undetermined'>>;
}
