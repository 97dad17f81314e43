import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { PHOTO_MAX_PIXELS } from '#domain/chart';
import type { SelfieCameraProps } from './SelfieCamera.types';

export function SelfieCamera({ ref, facing, isActive, onReady, onUnavailable }: SelfieCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    const open = async (): Promise<MediaStream> => {
      const facingMode = facing === 'front' ? 'user' : 'environment';
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode, width: PHOTO_MAX_PIXELS } });
      if (isCurrent && video.current) video.current.srcObject = stream;
      return stream;
    };
    const opening = open().catch(() => {
      if (isCurrent) reportUnavailable();
    });
    return () => {
      isCurrent = false;
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [facing, isActive]);

  useImperativeHandle(
    ref,
    () => ({
      // Only the style below mirrors the picture, so the frame itself is as the stylist would see it.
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

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
