import { fileURLToPath } from 'node:url';

const besideTheProgram = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const webRoot = besideTheProgram('web');
export const agentProgram = besideTheProgram('rigdeck-agent.js');
