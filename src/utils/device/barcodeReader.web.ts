import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the reader fetches its WebAssembly from a CDN.
const overrides = { locateFile: () => wasmUrl };

export type BarcodeReader = (frame: HTMLVideoElement) => Promise<string[]>;

/** Null when the WebAssembly could not be fetched. The next call tries again. */
export async function loadBarcodeReader(): Promise<BarcodeReader | null> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch {
    // The library would keep the failure.
    purgeZXingModule();
    return null;
  }
  const detector = new BarcodeDetector({ formats: ['code_128', 'qr_code'] });
  return async (frame) => (await detector.detect(frame)).map((barcode) => barcode.rawValue);
}
