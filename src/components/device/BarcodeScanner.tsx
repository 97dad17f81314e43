import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps } from './BarcodeScanner.types';

// The library rebuilds its output whenever this array's identity changes.
const FORMATS: TargetBarcodeFormat[] = ['code-128', 'qr-code'];

function Scanner({
  device,
  active,
  onCodes,
  fallback,
  children,
}: BarcodeScannerProps & { device: CameraDevice }): ReactElement {
  const [failed, setFailed] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      const texts = barcodes.flatMap((barcode) => barcode.rawValue ?? []);
      if (texts.length > 0) onCodes(texts);
    },
    // This concerns one frame, and the next is already on its way.
    onError: () => undefined,
  });

  if (failed) return fallback;
  return children(
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      onError={() => setFailed(true)}
    />,
  );
}

/**
 * Not the library's `CodeScanner`, which throws on a device without a back camera. Metro loads the library at its first
 * use, so a simulator build, which leaves its native side out, never does.
 */
export function BarcodeScanner(props: BarcodeScannerProps): ReactElement {
  // The library's hook cannot tell having no camera from still looking for one.
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (found) => setDevice(found ?? null),
      () => setDevice(null),
    );
  }, []);
  if (device === undefined) return props.children(<></>);
  return device ? <Scanner {...props} device={device} /> : props.fallback;
}
