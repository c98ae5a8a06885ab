import type { Machine } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PoolLines } from '@/features/commands/components/PoolLines';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Button, ConfirmSheet } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { guardStrings } from '../guard-strings';
import { useTrustPools } from '../hooks/use-trusted-pools';
import { payeesOf } from '../rules/foreign-pools';
import { PutBackSheet } from './PutBackSheet';

interface ForeignPoolActionsProps {
  machines: Machine[];
  /** Called when either answer's sheet closes. */
  onClose?: () => void;
}

/** The two answers to a foreign pool, for machines that have one. */
export function ForeignPoolActions({ machines, onClose }: ForeignPoolActionsProps): ReactElement {
  const { t } = useStrings(guardStrings);
  const canSwitch = useCanSwitch();
  const trust = useTrustPools();
  // The machines as they were at the tap, so that only pools that were shown can be accepted.
  const [open, setOpen] = useState<{ answer: 'putBack' | 'wasMe'; machines: Machine[] }>();
  const close = (): void => {
    setOpen(undefined);
    onClose?.();
  };
  return (
    <View style={styles.answers}>
      {(['putBack', 'wasMe'] as const).map((answer) => (
        <Button
          key={answer}
          compact
          variant={answer === 'putBack' ? 'primary' : 'secondary'}
          label={t(answer, { count: machines.length })}
          disabled={!canSwitch}
          onPress={() => setOpen({ answer, machines })}
          style={styles.answer}
        />
      ))}
      {open?.answer === 'putBack' && <PutBackSheet machines={open.machines} onClose={close} />}
      {open?.answer === 'wasMe' && (
        <ConfirmSheet
          title={t('trustTitle')}
          message={t('trustMessage', { count: open.machines.length })}
          confirmLabel={t('mine')}
          onConfirm={() => trust(open.machines)}
          onClose={close}
        >
          <PoolLines pools={payeesOf(open.machines)} ranked={false} />
        </ConfirmSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
