import type { ClaimLabel } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { Button } from '@/shared/components';
import { prepareBarcodeReader } from '../services/barcode-reader';
import { bindingStrings } from '../strings';
import { ScanSheet } from './ScanSheet';

export function ScanButton({ onLabel }: { onLabel: (label: ClaimLabel) => void }): ReactElement {
  const { t } = useStrings(bindingStrings);
  const [scanning, setScanning] = useState(false);
  const start = (): void => {
    Keyboard.dismiss();
    prepareBarcodeReader();
    setScanning(true);
  };
  return (
    <>
      <Button variant="secondary" icon="scan-outline" label={t('scan')} onPress={start} />
      {scanning && <ScanSheet onLabel={onLabel} onClose={() => setScanning(false)} />}
    </>
  );
}
