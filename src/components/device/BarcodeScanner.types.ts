import type { ReactElement } from 'react';

export interface BarcodeScannerProps {
  active: boolean;
  /** Called with the Code 128 and QR texts in view, for every frame that has any. */
  onCodes(texts: string[]): void;
  /** Puts the camera's picture, which fills its parent, in its frame. */
  children(picture: ReactElement): ReactElement;
  /** Shown where there is no camera, or it has failed. */
  fallback: ReactElement;
}
