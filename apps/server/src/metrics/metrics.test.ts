import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { machineApi, MINUTE, tokenApi } from '@rigdeck/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findProgram } from '../../../../scripts/programs.js';
import { caFileOf } from '../platform/tls';
import { newFleet, newUser, startTestServer } from '../testing';
import { freePort } from '../testing/free-port';

const NAME = 'Galpão "7" \\ "} 1';
const [prometheus, promtool] = [findProgram('prometheus'), findProgram('promtool')];
const lacksPrometheus = !(prometheus && promtool) && !process.env.CI;

const server = await startTestServer();
server.clock.freeze();
const user = await newUser(server);
const garage = await newFleet(server, user, [
  { serial: 'HASHING01', name: NAME },
  { serial: 'NOWATTS01' },
]);
const shed = await newFleet(server, user, [{ serial: 'SILENT001' }]);
await user.call(machineApi.renameAgent, {
  params: { id: garage.agentId },
  body: { name: 'Garage' },
});
await shed.agent.report();
server.clock.jump(2 * MINUTE);
garage.agent.set('HASHING01', { hashrateThs: 200.5, powerW: 3500, tempsC: [61, 70] });
garage.agent.set('NOWATTS01', { hashrateThs: 100, powerW: null, tempsC: [60] });
await garage.agent.report();

const { token } = await user.call(tokenApi.create, { body: { label: 'Scraper', scope: 'watch' } });
const script = server.anonymous.with({ authorization: `Bearer ${token}` });
const scrape = async (client = script) => (await client.fetch('/metrics')).text();

test('fleet, sites and machines have their figures, and unknown or stale ones are absent', async () => {
  const lines = (await scrape()).split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'rigdeck_fleet_machines{status="online"} 2',
      'rigdeck_fleet_machines{status="offline"} 1',
      'rigdeck_fleet_hashes_per_second 300500000000000',
      'rigdeck_fleet_average_temperature_celsius 65',
      'rigdeck_fleet_unknown_power_machines 1',
      `rigdeck_site_power_watts{site="Garage",site_id="${garage.agentId}"} 3500`,
      'rigdeck_machine_board_temperature_celsius{serial="HASHING01"} 70',
    ]),
  );
  expect(lines.filter((line) => line.startsWith('rigdeck_machine_power_watts'))).toEqual([
    'rigdeck_machine_power_watts{serial="HASHING01"} 3500',
  ]);
  expect(lines.filter((line) => line.includes('{serial="SILENT001"}'))).toEqual([
    'rigdeck_machine_up{serial="SILENT001"} 0',
    expect.stringMatching(/^rigdeck_machine_last_seen_timestamp_seconds/),
    'rigdeck_machine_held{serial="SILENT001"} 0',
  ]);
});

test.skipIf(lacksPrometheus)('promtool finds nothing to mend, also in an empty fleet', async () => {
  for (const input of [await scrape(), await scrape(await newUser(server))]) {
    const checked = spawnSync(promtool!, ['check', 'metrics'], { input, encoding: 'utf8' });
    expect(checked).toMatchObject({ status: 0, stdout: '', stderr: '' });
  }
});

test.skipIf(lacksPrometheus)(
  'Prometheus scrapes it over TLS, and a name stays text',
  async () => {
    const { dataDir, port } = server.config;
    const job = {
      job_name: 'rigdeck',
      scheme: 'https',
      scrape_interval: '2s',
      authorization: { credentials: token },
      tls_config: { ca_file: caFileOf(server.config) },
      static_configs: [{ targets: [`127.0.0.1:${port}`] }],
    };
    const configFile = join(dataDir, 'prometheus.yml');
    await writeFile(configFile, JSON.stringify({ scrape_configs: [job] }));
    const address = `127.0.0.1:${await freePort()}`;
    const flags = [
      `--config.file=${configFile}`,
      `--storage.tsdb.path=${join(dataDir, 'prometheus')}`,
      `--web.listen-address=${address}`,
    ];
    const running = spawn(prometheus!, flags, { stdio: 'ignore' });
    const exited = once(running, 'exit');
    onTestFinished(async () => {
      running.kill('SIGKILL');
      await exited;
    });

    const query = encodeURIComponent(
      'rigdeck_machine_power_watts * on (serial) group_left (name, site) rigdeck_machine_info',
    );
    await vi.waitFor(
      async () => {
        const reply = await (await fetch(`http://${address}/api/v1/query?query=${query}`)).json();
        const sample = {
          metric: { name: NAME, site: 'Garage' },
          value: [expect.any(Number), '3500'],
        };
        expect(reply).toMatchObject({ data: { result: [sample] } });
      },
      { timeout: MINUTE, interval: 250 },
    );
  },
  2 * MINUTE,
);
