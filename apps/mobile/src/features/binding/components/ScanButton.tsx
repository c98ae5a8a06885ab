import type { ClaimLabel } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button } from '@/shared/components';
import { useScanner } from '../hooks/use-scanner';
import { bindingStrings } from '../strings';
import { ScanSheet } from './ScanSheet';

export function ScanButton({ onLabel }: { onLabel: (label: ClaimLabel) => void }): ReactElement {
  const { t } = useStrings(bindingStrings);
  const { scanning, start, stop } = useScanner();
  return (
    <>
      <Button variant="secondary" icon="scan-outline" label={t('scan')} onPress={start} />
      {scanning && <ScanSheet onLabel={onLabel} onClose={stop} />}
    </>
  );
}
