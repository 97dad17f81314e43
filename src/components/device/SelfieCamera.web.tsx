import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { PHOTO_MAX_PIXELS } from '../../utils/chart/chart';
import { CameraVideo } from './CameraVideo.web';
import type { SelfieCameraProps } from './SelfieCamera.types';

export function SelfieCamera({ ref, ...camera }: SelfieCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      // Only a style mirrors the viewfinder, so the frame itself is as the stylist would see it.
      async takePhoto() {
        const frame = video.current as HTMLVideoElement;
        const { videoWidth, videoHeight, clientWidth, clientHeight } = frame;
        // A webcam sees more than the viewfinder shows, and only what was shown is kept.
        const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
        const canvas = new OffscreenCanvas(clientWidth * scale, clientHeight * scale);
        canvas.getContext('2d')?.drawImage(frame, (canvas.width - videoWidth) / 2, (canvas.height - videoHeight) / 2);
        const file = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
        return { uri: URL.createObjectURL(file), isMirrored: false };
      },
    }),
    [],
  );

  return <CameraVideo ref={video} width={PHOTO_MAX_PIXELS} {...camera} />;
}
