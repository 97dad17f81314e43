import { useEffect, useEffectEvent, type ReactElement, type RefObject } from 'react';

interface CameraVideoProps {
  ref: RefObject<HTMLVideoElement | null>;
  facing: 'front' | 'back';
  /** In pixels. The camera gives the nearest that it has. */
  width: number;
  isActive: boolean;
  onReady?(): void;
  onUnavailable(): void;
}

/** A camera's live picture, filling its parent. The camera is released whenever it is not active. */
export function CameraVideo({ ref, facing, width, isActive, onReady, onUnavailable }: CameraVideoProps): ReactElement {
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    const open = async (): Promise<MediaStream> => {
      const facingMode = facing === 'front' ? 'user' : 'environment';
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode, width } });
      if (isCurrent && ref.current) ref.current.srcObject = stream;
      return stream;
    };
    const opening = open().catch(() => {
      if (isCurrent) reportUnavailable();
    });
    return () => {
      isCurrent = false;
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [ref, facing, width, isActive]);

  return (
    <video
      ref={ref}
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
