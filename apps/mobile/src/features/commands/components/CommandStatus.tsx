import {
  SECOND,
  type Command,
  type CommandType,
  type Machine,
  type Order,
} from '@rigdeck/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError, failedWith } from '@/lib/api-error';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Button, RowGroup } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { useOnline } from '@/stores/connectivity';
import { useCanSwitch } from '@/stores/fleet';
import { useCancelCommand, useCommands } from '../hooks/use-commands';
import { useHandledOutcomes } from '../hooks/use-handled-outcomes';
import { useSettled } from '../hooks/use-settled';
import { nameOfOrder, obstacleTo, type Attempt, type OrderRequest } from '../rules/orders';
import {
  endedUndone,
  isCancellable,
  isPending,
  wasSetAside,
  worthShowing,
} from '../rules/progress';
import { wordAsker, wordProgress, type ProgressWords } from '../rules/wording';
import { commandStrings } from '../strings';
import { ProgressLine } from './ProgressLine';
import { RestartSheet } from './RestartSheet';

function AttemptLine({
  attempt,
  remedies,
}: {
  attempt: Attempt;
  remedies: ReactNode;
}): ReactElement {
  const { t, locale } = useStrings(commandStrings);
  const { request, error } = attempt;
  const failure: ProgressWords = failedWith(error, 'network')
    ? { step: t('noReply'), reason: t('noReplyAdvice'), tone: 'warning' }
    : { step: t('notSent'), reason: describeError(error, locale), tone: 'danger' };
  const words: ProgressWords = error ? failure : { step: t('sending'), reason: null, tone: 'info' };
  return (
    <ProgressLine announced title={t(nameOfOrder(request))} {...words}>
      {error ? remedies : null}
    </ProgressLine>
  );
}

function CancelButton({ command }: { command: Command }): ReactElement {
  const { t } = useStrings(commandStrings);
  const online = useOnline();
  const settled = useSettled('cancel', 'retry');
  const cancelling = useCancelCommand();
  return (
    <View style={styles.buttons}>
      <Button
        compact
        variant="secondary"
        label={t('cancel')}
        busy={cancelling.isPending}
        disabled={!online || !settled}
        onPress={() => cancelling.mutate(command)}
      />
    </View>
  );
}

function CommandLine({
  command,
  remedies,
}: {
  command: Command;
  remedies: ReactNode;
}): ReactElement {
  const { t, locale, format } = useStrings(commandStrings);
  const words = wordProgress(command, locale);
  const name = t(nameOfOrder(command));
  return (
    <ProgressLine
      announced
      title={command.source === 'user' ? name : `${name} · ${wordAsker(command, locale)}`}
      aside={format.clock(command.updatedAt)}
      {...words}
      step={command.state === 'done' ? t('confirmed') : words.step}
    >
      {isCancellable(command) && <CancelButton command={command} />}
      {endedUndone(command) && !wasSetAside(command) && remedies}
    </ProgressLine>
  );
}

/** The step of each command under way, and how the last ones ended. Nothing when idle. */
export function CommandStatus({
  machine,
  only,
}: {
  machine: Machine;
  only?: CommandType;
}): ReactElement | null {
  const { t } = useStrings(commandStrings);
  const canSwitch = useCanSwitch();
  const { commands, attempt, send } = useCommands(machine.id);
  const { isHandled, markHandled } = useHandledOutcomes();
  const [confirmingRestart, setConfirmingRestart] = useState(false);
  const now = useServerNow(30 * SECOND);
  const wanted = ({ type }: Order): boolean => !only || type === only;
  const unsent =
    attempt && wanted(attempt.request) && !isHandled(attempt.request.id) ? attempt : null;
  // A green "Done" would say that the machine has the pools that were applied.
  const isUndone = ({ type, state }: Command): boolean =>
    type === 'setPools' && state === 'done' && Boolean(machine.foreignPool);
  const shown = worthShowing(commands.filter(wanted), now)
    .filter((command) => !isUndone(command))
    .filter(
      (command) =>
        isPending(command) || (!isHandled(command.id) && command.type !== unsent?.request.type),
    );
  if (!unsent && shown.length === 0) return null;

  const remediesFor = (
    order: OrderRequest & { id: string },
    dismissible: boolean,
  ): ReactElement => (
    <View style={styles.buttons}>
      <Button
        compact
        icon="refresh"
        label={t('retry')}
        disabled={!canSwitch || obstacleTo(machine, order.type) !== null}
        onPress={() => (order.type === 'restart' ? setConfirmingRestart(true) : send(order))}
      />
      {dismissible && (
        <Button variant="plain" label={t('dismiss')} onPress={() => markHandled(order.id)} />
      )}
    </View>
  );
  return (
    <View role="status" aria-live="polite" aria-label={t('commands')}>
      <RowGroup>
        {unsent && (
          <AttemptLine
            key={unsent.request.id}
            attempt={unsent}
            remedies={remediesFor(unsent.request, !failedWith(unsent.error, 'network'))}
          />
        )}
        {shown.map((command) => (
          <CommandLine key={command.id} command={command} remedies={remediesFor(command, true)} />
        ))}
      </RowGroup>
      {confirmingRestart && (
        <RestartSheet machine={machine} onClose={() => setConfirmingRestart(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
});
