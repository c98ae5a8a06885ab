import { fileURLToPath } from 'node:url';

const besideTheProgram = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const webRoot = besideTheProgram('web');
