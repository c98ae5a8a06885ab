import { fileURLToPath } from 'node:url';
import { AGENT_PACKAGE_FILE } from '@rigdeck/contract';

const besideTheProgram = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const webRoot = besideTheProgram('web');
export const agentProgram = besideTheProgram('rigdeck-agent.js');
export const agentPackage = besideTheProgram(AGENT_PACKAGE_FILE);
