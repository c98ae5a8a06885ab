import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';
import { AppText, Icon, Tappable } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { useCommands } from '../hooks/use-commands';
import { useSettled } from '../hooks/use-settled';
import { orderToRun } from '../rules/holds';
import { obstacleTo, orderIcons, plainOrders } from '../rules/orders';
import { powerChoice } from '../rules/progress';
import { commandStrings } from '../strings';

/** One tap and no dialog. It offers the opposite of the mode that the machine last reported. */
export function PowerButton({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(commandStrings);
  const canSwitch = useCanSwitch();
  const { commands, attempt, sending, send } = useCommands(machine.id);
  const { name, busy } = powerChoice(machine.mode, commands);
  const spinning = busy || (sending && attempt?.request.type === 'setMode');
  const settled = useSettled(name);
  return (
    <Tappable
      aria-label={t(name)}
      aria-busy={spinning}
      disabled={
        busy || sending || !settled || !canSwitch || obstacleTo(machine, 'setMode') !== null
      }
      onPress={() => send(name === 'run' ? orderToRun(machine) : plainOrders.hibernate)}
      style={styles.button}
    >
      <View style={styles.disc}>
        {spinning ? (
          <ActivityIndicator color={colors.ink} aria-hidden />
        ) : (
          <Icon name={orderIcons[name]} size={28} />
        )}
      </View>
      <AppText variant="strong">{t(name)}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, alignItems: 'center', gap: space.xs },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
});
