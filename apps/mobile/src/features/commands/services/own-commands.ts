import type { Command } from '@rigdeck/contract';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { reportCommandFailure } from '@/lib/crash-reports';
import { fleetOutdated } from '@/lib/live-changes';
import { useConnectivity } from '@/stores/connectivity';
import { isPending, wasSetAside, type Progress } from '../rules/progress';

type Outcome = Pick<Command, 'id' | 'batchId' | 'type' | keyof Progress>;

/** The commands and batches that this phone asked for, with the ends that it has acted on. */
const endsSeen = new Map<string, Set<string>>();

export function claimAsOwn(id: string): void {
  if (!endsSeen.has(id)) endsSeen.set(id, new Set());
}

/** Acts once on each kind of end, so that 5,000 machines that fail alike make one report. */
export function noticeEnds(commands: readonly Outcome[]): void {
  for (const command of commands) {
    const seen = endsSeen.get(command.batchId ?? command.id);
    const end = command.error ?? command.state;
    if (!seen || seen.has(end) || isPending(command) || wasSetAside(command)) continue;
    seen.add(end);
    const done = command.state === 'done';
    if (!done) reportCommandFailure(command);
    if (command.batchId) continue;
    void notificationAsync(NotificationFeedbackType[done ? 'Success' : 'Error']);
    // Or the old mode would stand beside "done" until the next poll.
    if (done && !useConnectivity.getState().socketUp) fleetOutdated.emit();
  }
}

export const forgetOwnCommands = (): void => endsSeen.clear();
