// Runs every check and test, several at once, and goes on after a failure so that one run shows them all.
// With --quick it runs only the steps that need no build and no other program.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { installPrograms } from './install-programs.js';
import { root, run } from './steps.js';

/** Of a failed step, shown again at the end, where a long log is read. */
const REPEATED_LINES = 100;

const isQuick = process.argv.includes('--quick');
const cores = availableParallelism();
// Tests spend part of their time waiting, so somewhat more workers than cores keep the cores busy.
const STEPS_AT_ONCE = 3;
const workers = Math.ceil(cores / 2);

const typed = [
  'apps/server',
  'apps/agent',
  'apps/mobile',
  'packages/contract',
  'packages/cli-kit',
  'packages/simulator',
  'bench',
];
const vitest = (project) => `npx vitest run --maxWorkers ${workers} --project ${project}`;

/** The longest first, so that the last ones end together. */
const steps = [
  { name: 'browser', command: `npx playwright test --workers ${workers}`, need: 'chromium' },
  { name: 'server, embedded', command: vitest('embedded') },
  { name: 'server, PostgreSQL', command: vitest('postgres'), need: 'postgresql' },
  { name: 'packages', command: vitest('packages') },
  {
    name: 'app, iOS and Android presets',
    command: `npm test -w apps/mobile -- --maxWorkers ${workers}`,
  },
  { name: 'iOS and Android bundles', command: 'npm run export:native -w apps/mobile' },
  { name: 'contract and agent', command: vitest('unit'), quick: true },
  { name: 'lint', command: 'npx eslint --max-warnings 0 .', quick: true },
  {
    name: 'types',
    command: typed.map((folder) => `npx tsc -p ${folder}`).join(' && '),
    quick: true,
  },
  { name: 'formatting', command: 'npx prettier --check --log-level warn .', quick: true },
  { name: 'dead code', command: 'npx knip', quick: true },
  { name: 'import rules', command: 'npx depcruise apps packages', quick: true },
].filter(({ quick }) => quick || !isQuick);

if (!isQuick) run('node scripts/build.js');
const missing = isQuick ? [] : installPrograms();
const outcomes = missing.map((name) => ({
  outcome: process.env.CI ? 'failed' : 'skipped',
  name: `the tests that need ${name}, which is not installed`,
}));

async function runStep({ name, command }) {
  const began = Date.now();
  const child = spawn(command, { cwd: root, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [code] = await once(child, 'close');
  console.log(`\n== ${name}\n${output}`);
  const seconds = Math.round((Date.now() - began) / 1000);
  return { outcome: code === 0 ? 'passed' : 'failed', output, name: `${name} (${seconds} s)` };
}

const waiting = steps.filter(({ need }) => !missing.includes(need));
async function takeSteps() {
  while (waiting.length > 0) outcomes.push(await runStep(waiting.shift()));
}
await Promise.all(Array.from({ length: STEPS_AT_ONCE }, takeSteps));

for (const { outcome, output, name } of outcomes) {
  if (outcome !== 'failed' || !output) continue;
  console.log(`\n== failed: ${name}\n${output.split('\n').slice(-REPEATED_LINES).join('\n')}`);
}
console.log();
for (const { outcome, name } of outcomes) console.log(`${outcome.padEnd(8)}${name}`);
const count = (wanted) => outcomes.filter(({ outcome }) => outcome === wanted).length;
console.log(
  `steps: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
process.exitCode = count('failed') > 0 ? 1 : 0;
