// Prometheus' text format, a piece at a time. Its client library builds a reply in one go, which at
// 300,000 samples would stall every other request.
import { setImmediate as yieldToOthers } from 'node:timers/promises';

const LINES_AT_ONCE = 2000;

export interface Family {
  name: string;
  help: string;
  /** One entry in each for every sample. A NaN leaves its sample out. */
  labels: string[];
  values: number[];
}

const escape = (value: string): string => value.replace(/[\\"]/g, '\\$&').replace(/\n/g, '\\n');

export function formatLabels(labels: Record<string, string>): string {
  const pairs = Object.entries(labels).map(([name, value]) => `${name}="${escape(value)}"`);
  return pairs.length > 0 ? `{${pairs.join(',')}}` : '';
}

export async function* formatGauges(families: Family[]): AsyncGenerator<string> {
  for (const { name, help, labels, values } of families) {
    let text = `# HELP ${name} ${help}\n# TYPE ${name} gauge\n`;
    for (const [index, value] of values.entries()) {
      if (!Number.isNaN(value)) text += `${name}${labels[index]} ${value}\n`;
      if ((index + 1) % LINES_AT_ONCE > 0) continue;
      yield text;
      text = '';
      await yieldToOthers();
    }
    yield text;
  }
}
