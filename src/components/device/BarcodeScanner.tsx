import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps } from './BarcodeScanner.types';

// The library rebuilds its output whenever this array's identity changes.
const FORMATS: TargetBarcodeFormat[] = ['code-128', 'qr-code'];

/** Not the library's `CodeScanner`, which throws on a device without a back camera. */
export function BarcodeScanner({ active, onCodes, fallback, children }: BarcodeScannerProps): ReactElement {
  const device = useCameraDevice('back');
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

  if (!device || failed) return fallback;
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
