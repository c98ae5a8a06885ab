import {
  SECOND,
  type Command,
  type CommandType,
  type Machine,
  type Order,
} from '@rigdeck/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError, failedWith } from '@/lib/api-error';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
import { Button, RowGroup } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { useOnline } from '@/stores/connectivity';
import { useCanSwitch } from '@/stores/fleet';
import { useCommands } from '../hooks/use-commands';
import { nameOfOrder, obstacleTo } from '../rules/orders';
import {
  endedUndone,
  isCancellable,
  isPending,
  wasCancelled,
  worthShowing,
} from '../rules/progress';
import { wordProgress, type ProgressWords } from '../rules/wording';
import {
  cancelCommand,
  dismissOutcome,
  sendOrder,
  useCommandNews,
  type Attempt,
} from '../services/commands';
import { commandStrings } from '../strings';
import { ProgressLine } from './ProgressLine';

interface RetryProps {
  machine: Machine;
  order: Order;
  dismissId: string | undefined;
}

function RetryButtons({ machine, order, dismissId }: RetryProps): ReactElement {
  const { t } = useStrings(commandStrings);
  const canSwitch = useCanSwitch();
  return (
    <View style={styles.buttons}>
      <Button
        compact
        icon="refresh"
        label={t('retry')}
        disabled={!canSwitch || obstacleTo(machine, order.type) !== null}
        onPress={() => sendOrder(machine.id, order)}
      />
      {dismissId && (
        <Button variant="plain" label={t('dismiss')} onPress={() => dismissOutcome(dismissId)} />
      )}
    </View>
  );
}

function AttemptLine({ machine, attempt }: { machine: Machine; attempt: Attempt }): ReactElement {
  const { t, locale } = useStrings(commandStrings);
  const { id, order, error } = attempt;
  const unanswered = failedWith(error, 'network');
  const failure: ProgressWords = unanswered
    ? { step: t('noReply'), reason: t('noReplyAdvice'), tone: 'warning' }
    : { step: t('notSent'), reason: describeError(error, locale), tone: 'danger' };
  const words: ProgressWords = error ? failure : { step: t('sending'), reason: null, tone: 'info' };
  return (
    <ProgressLine announced title={t(nameOfOrder(order))} {...words}>
      {error ? (
        <RetryButtons machine={machine} order={order} dismissId={unanswered ? undefined : id} />
      ) : null}
    </ProgressLine>
  );
}

function CommandLine({ machine, command }: { machine: Machine; command: Command }): ReactElement {
  const { t, locale, format } = useStrings(commandStrings);
  const online = useOnline();
  const cancelling = useMutation({ mutationFn: cancelCommand, onError: showErrorToast });
  const words = wordProgress(command, locale);
  const name = t(nameOfOrder(command));
  return (
    <ProgressLine
      announced
      title={command.source === 'schedule' ? `${name} · ${t('bySchedule')}` : name}
      aside={format.clock(command.updatedAt)}
      {...words}
      step={command.state === 'done' ? t('confirmed') : words.step}
    >
      {isCancellable(command) && (
        <View style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            label={t('cancel')}
            busy={cancelling.isPending}
            disabled={!online}
            onPress={() => cancelling.mutate(command)}
          />
        </View>
      )}
      {endedUndone(command) && !wasCancelled(command) && (
        <RetryButtons machine={machine} order={command} dismissId={command.id} />
      )}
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
  const { commands, attempt } = useCommands(machine.id);
  const dismissedIds = useCommandNews((news) => news.dismissedIds);
  const now = useServerNow(30 * SECOND);
  const wanted = ({ type }: Order): boolean => !only || type === only;
  const request =
    attempt && wanted(attempt.order) && !dismissedIds.includes(attempt.id) ? attempt : undefined;
  const shown = worthShowing(commands.filter(wanted), now).filter(
    (command) =>
      isPending(command) ||
      (!dismissedIds.includes(command.id) && command.type !== request?.order.type),
  );
  if (!request && shown.length === 0) return null;
  return (
    <View role="status" aria-live="polite" aria-label={t('commands')}>
      <RowGroup>
        {request && <AttemptLine key={request.id} machine={machine} attempt={request} />}
        {shown.map((command) => (
          <CommandLine key={command.id} machine={machine} command={command} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
});
