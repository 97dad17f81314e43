import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
// Not on demand, since a browser remembers a failed import until the page is loaded again.
import { loadBarcodeReader } from '../../utils/device/barcodeReader.web';
import type { BarcodeScannerProps } from './BarcodeScanner.types';
import { CameraVideo } from './CameraVideo.web';

const FRAME_WIDTH = 1280;
const PAUSE_BETWEEN_FRAMES_MS = 120;
const RETRY_AFTER_MS = 2000;

const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

export function BarcodeScanner({ active, onCodes, fallback, children }: BarcodeScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [failed, setFailed] = useState(false);
  const [lacksReader, setLacksReader] = useState(false);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    if (!active || failed) return;
    let isCurrent = true;
    const scan = async (): Promise<void> => {
      const readBarcodes = await loadBarcodeReader();
      setLacksReader(!readBarcodes);
      if (!readBarcodes) return pause(RETRY_AFTER_MS).then(() => (isCurrent ? scan() : undefined));
      while (isCurrent) {
        const frame = video.current;
        const texts = frame && frame.readyState >= frame.HAVE_CURRENT_DATA ? await readBarcodes(frame) : [];
        if (isCurrent && texts.length > 0) report(texts);
        await pause(PAUSE_BETWEEN_FRAMES_MS);
      }
    };
    scan().catch(() => isCurrent && setFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [active, failed]);

  if (failed || lacksReader) return fallback;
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
