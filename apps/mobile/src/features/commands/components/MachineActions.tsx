import { SECOND, type Machine } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Banner, Button } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { useCanSwitch } from '@/stores/fleet';
import { useCommands } from '../hooks/use-commands';
import { useSettled } from '../hooks/use-settled';
import { reasonStrings } from '../reason-strings';
import { obstacleTo, plainOrders } from '../rules/orders';
import { isPending } from '../rules/progress';
import { commandStrings } from '../strings';
import { RestartSheet } from './RestartSheet';

const minutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface LocateProps {
  machine: Machine;
  busy: boolean;
  disabled: boolean;
}

function LocateButton({ machine, busy, disabled }: LocateProps): ReactElement {
  const { t } = useStrings(commandStrings);
  const { send } = useCommands(machine.id);
  const now = useServerNow();
  const secondsLeft = machine.locateUntil
    ? Math.floor((Date.parse(machine.locateUntil) - now) / SECOND)
    : 0;
  const lit = secondsLeft > 0;
  const name = lit ? 'lightOff' : 'locate';
  const settled = useSettled(name);
  return (
    <Button
      compact
      variant={lit ? 'primary' : 'secondary'}
      icon={lit ? 'bulb' : 'bulb-outline'}
      label={lit ? t('lightOffIn', { left: minutesAndSeconds(secondsLeft) }) : t('locate')}
      onPress={() => send(plainOrders[name])}
      style={styles.button}
      busy={busy}
      disabled={disabled || !settled}
    />
  );
}

/** One line for each cause, naming the controls that it disables. */
function Obstacles({ machine }: { machine: Machine }): ReactElement[] {
  const { t, locale } = useStrings(commandStrings);
  const controls = [
    {
      name: t(machine.mode === 'running' ? 'hibernate' : 'run'),
      cause: obstacleTo(machine, 'setMode'),
    },
    { name: t('locate'), cause: obstacleTo(machine, 'locate') },
    { name: t('restart'), cause: obstacleTo(machine, 'restart') },
  ];
  return [...new Set(controls.flatMap(({ cause }) => cause ?? []))].map((cause) => {
    const names = controls.filter((control) => control.cause === cause).map(({ name }) => name);
    return (
      <Banner
        key={cause}
        tone="neutral"
        message={`${names.join(', ')}: ${reasonStrings[locale](cause)}`}
      />
    );
  });
}

export function MachineActions({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(commandStrings);
  const canSwitch = useCanSwitch();
  const { commands, sending } = useCommands(machine.id);
  const [confirming, setConfirming] = useState(false);
  const stateOf = (type: 'locate' | 'restart'): Omit<LocateProps, 'machine'> => ({
    busy: commands.some((command) => command.type === type && isPending(command)),
    disabled: !canSwitch || sending || obstacleTo(machine, type) !== null,
  });
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <LocateButton machine={machine} {...stateOf('locate')} />
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('restart')}
          onPress={() => setConfirming(true)}
          style={styles.button}
          {...stateOf('restart')}
        />
      </View>
      <Obstacles machine={machine} />
      {confirming && <RestartSheet machine={machine} onClose={() => setConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, minWidth: 130, minHeight: 48 },
});
