import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the reader fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const detector = new BarcodeDetector({ formats: ['code_128', 'qr_code'] });

export async function readBarcodes(frame: HTMLVideoElement): Promise<string[]> {
  return (await detector.detect(frame)).map((barcode) => barcode.rawValue);
}
