import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { BarcodeScannerProps } from './BarcodeScanner.types';
import { CameraVideo } from './CameraVideo.web';

const FRAME_WIDTH = 1280;
const PAUSE_BETWEEN_FRAMES_MS = 120;

export function BarcodeScanner({ active, onCodes, fallback, children }: BarcodeScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [failed, setFailed] = useState(false);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    if (!active || failed) return;
    let isCurrent = true;
    const scan = async (): Promise<void> => {
      const { readBarcodes } = await import('../../utils/device/barcodeReader.web');
      while (isCurrent) {
        const frame = video.current;
        const texts = frame && frame.readyState >= frame.HAVE_CURRENT_DATA ? await readBarcodes(frame) : [];
        if (isCurrent && texts.length > 0) report(texts);
        await new Promise((resume) => setTimeout(resume, PAUSE_BETWEEN_FRAMES_MS));
      }
    };
    scan().catch(() => isCurrent && setFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [active, failed]);

  if (failed) return fallback;
  return children(
    <CameraVideo
      ref={video}
      facing="back"
      width={FRAME_WIDTH}
      isActive={active}
      onUnavailable={() => setFailed(true)}
    />,
  );
}
