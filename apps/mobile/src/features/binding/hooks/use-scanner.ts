import { useState } from 'react';
import { Keyboard } from 'react-native';
import { prepareBarcodeReader } from '../services/barcode-reader';

export function useScanner(): { scanning: boolean; start: () => void; stop: () => void } {
  const [scanning, setScanning] = useState(false);
  const start = (): void => {
    Keyboard.dismiss();
    prepareBarcodeReader();
    setScanning(true);
  };
  return { scanning, start, stop: () => setScanning(false) };
}
