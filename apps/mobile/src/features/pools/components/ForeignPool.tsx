// How a pool that is not trusted shows on a machine's page, on its row, and for a selection.
import type { Machine } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PoolLines } from '@/features/commands/components/PoolLines';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, Button, Card, IconTile, Sheet } from '@/shared/components';
import { guardStrings } from '../guard-strings';
import { payeesOf } from '../rules/foreign-pools';
import { ForeignPoolActions } from './ForeignPoolActions';

export function ForeignPoolCard({ machine }: { machine: Machine }): ReactElement | null {
  const { t } = useStrings(guardStrings);
  if (!machine.foreignPool) return null;
  return (
    <Card role="group" aria-label={t('foreignTitle')} style={styles.card}>
      <View style={styles.head}>
        <IconTile name="swap-horizontal-outline" tone="danger" />
        <View style={styles.words}>
          <AppText variant="heading" color={colors.danger}>
            {t('foreignTitle')}
          </AppText>
          <AppText muted>{t('foreignMessage')}</AppText>
        </View>
      </View>
      <PoolLines pools={[machine.foreignPool]} ranked={false} />
      <ForeignPoolActions machines={[machine]} />
    </Card>
  );
}

export function ForeignPoolMark({ machine }: { machine: Machine }): ReactElement | null {
  const { t } = useStrings(guardStrings);
  if (!machine.foreignPool) return null;
  return (
    <AppText variant="label" color={colors.danger} numberOfLines={1}>
      {t('foreignMark', { worker: machine.foreignPool.worker })}
    </AppText>
  );
}

function SelectionButton({ machines }: { machines: Machine[] }): ReactElement {
  const { t } = useStrings(guardStrings);
  const [isOpen, setOpen] = useState(false);
  const count = machines.length;
  return (
    <>
      <Button
        compact
        variant="danger"
        icon="swap-horizontal-outline"
        label={t('foreignCount', { count })}
        onPress={() => setOpen(true)}
        style={styles.selection}
      />
      {isOpen && (
        <Sheet title={t('foreignCount', { count })} onClose={() => setOpen(false)}>
          <PoolLines pools={payeesOf(machines)} ranked={false} />
          <ForeignPoolActions machines={machines} onClose={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function ForeignPoolSelection({
  selected,
}: {
  selected: readonly Machine[];
}): ReactElement | null {
  const machines = selected.filter(({ foreignPool }) => foreignPool);
  return machines.length > 0 ? <SelectionButton machines={machines} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderColor: colors.danger },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  selection: { marginBottom: space.sm },
});
