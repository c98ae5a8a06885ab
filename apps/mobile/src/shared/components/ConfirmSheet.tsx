import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { useForm } from '../hooks/use-form';
import { AppText } from './AppText';
import { Button } from './Button';
import { FormFailure } from './FormFailure';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  disabled?: boolean;
  /** The sheet is busy until this settles. Then it closes, or shows why it failed. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

const noFields = z.object({});

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  danger,
  disabled,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useStrings(commonStrings);
  const form = useForm({
    schema: noFields,
    initial: {},
    onSubmit: async () => {
      await onConfirm();
      onClose();
    },
  });
  return (
    // It stays while it is busy, or a failure would have nowhere to show.
    <Sheet title={title} onClose={() => form.busy || onClose()}>
      {message ? <AppText muted>{message}</AppText> : null}
      {children}
      <FormFailure form={form} />
      <View style={styles.answers}>
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={form.busy}
          disabled={disabled}
          onPress={form.submit}
        />
        <Button variant="secondary" label={t('cancel')} disabled={form.busy} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm } });
