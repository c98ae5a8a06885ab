import { readClaimLabel, type ClaimLabel } from '@rigdeck/contract';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius } from '@/lib/theme';
import { AppText, Banner, Button, Sheet } from '@/shared/components';
import { bindingStrings } from '../strings';

// The agent's QR codes and makers' stickers. Retail barcodes would pass for serials.
const barcodes: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'code39', 'datamatrix'] };

interface ScanSheetProps {
  onLabel: (label: ClaimLabel) => void;
  onClose: () => void;
}

export function ScanSheet({ onLabel, onClose }: ScanSheetProps): ReactElement {
  const { t } = useStrings(bindingStrings);
  const [permission] = useCameraPermissions({ request: true });
  const [trouble, setTrouble] = useState<'notALabel' | 'cameraFailed'>();
  const denied = permission?.granted === false;

  const read = ({ data }: { data: string }): void => {
    const label = readClaimLabel(data);
    if (!label) return setTrouble('notALabel');
    onClose();
    onLabel(label);
  };

  // Closed, so that the next scan reads the permission afresh.
  const openSettings = (): void => {
    onClose();
    void Linking.openSettings();
  };

  return (
    <Sheet title={t('scan')} onClose={onClose}>
      {!denied && trouble !== 'cameraFailed' && (
        <>
          <View style={styles.finder}>
            {permission?.granted && (
              <CameraView
                style={StyleSheet.absoluteFill}
                facing="back"
                barcodeScannerSettings={barcodes}
                onBarcodeScanned={read}
                onMountError={() => setTrouble('cameraFailed')}
              />
            )}
            <View style={styles.frame} />
          </View>
          <AppText muted centered>
            {t('aim')}
          </AppText>
        </>
      )}
      <Banner tone="warning" message={denied ? t('cameraDenied') : trouble && t(trouble)} />
      {denied && Platform.OS !== 'web' && (
        <Button label={t('openSettings')} onPress={openSettings} />
      )}
      <Button variant="secondary" label={t('typeInstead')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  frame: {
    position: 'absolute',
    inset: '15%',
    borderRadius: radius.cell,
    borderWidth: 3,
    borderColor: colors.accent,
  },
});
