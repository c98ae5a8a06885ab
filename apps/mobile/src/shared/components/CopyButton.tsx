import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { showToast } from '@/lib/toast';
import { Button } from './Button';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useStrings(commonStrings);
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(text);
    showToast(t(copied ? 'copied' : 'copyFailed'), { failed: !copied });
  };
  return <Button compact variant="secondary" icon="copy-outline" label={label} onPress={copy} />;
}
