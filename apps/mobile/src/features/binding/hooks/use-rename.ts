import { machineApi, type Agent, type Machine } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { renameAgent } from '../services/agents';
import { renameMachine } from '../services/upkeep';

export type NameForm = Form<{ name: string }>;

export function useRenameMachine(machine: Machine, onDone: () => void): NameForm {
  return useForm({
    schema: machineApi.rename.body,
    initial: { name: machine.name },
    onSubmit: ({ name }) => renameMachine(machine.id, name).then(onDone),
  });
}

export function useRenameAgent(agent: Agent, onDone: () => void): NameForm {
  return useForm({
    schema: machineApi.renameAgent.body,
    initial: { name: agent.name },
    onSubmit: ({ name }) => renameAgent(agent.id, name).then(onDone),
  });
}
