import { prepareZXingModule } from 'barcode-detector/ponyfill';

const overrides = { locateFile: (file: string) => `${process.env.EXPO_BASE_URL}/${file}` };

/** Left alone, the reader behind expo-camera would fetch its WebAssembly from a CDN. */
export function prepareBarcodeReader(): void {
  prepareZXingModule({ overrides });
}
