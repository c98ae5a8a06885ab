import { expect, it } from 'vitest';
import { recognise } from '../recognise';
import { answering, lastingFaults } from '../testing/miners';

const stats = (Type: string, figures: object) => ({
  STATS: [{ Type }, { Elapsed: 7200, ...figures }],
});
const antminerWith = async (model, figures, pages = {}) =>
  recognise(await answering({ 'tcp stats': stats(model, figures), ...pages }));
const read = async (model, figures) => (await antminerWith(model, figures)).read();

it.each([
  ['Antminer L3+', undefined, 0.0005021],
  ['Antminer D3', undefined, 0.0005021],
  ['Antminer L3+ (vnish 3.8.8)', undefined, 0.0005021],
  ['Antminer S9', undefined, 0.5021],
  ['Antminer X5', 'KH/s', 5.021e-7],
  ['Antminer L7', 'MH', 0.0005021],
  ['Antminer S21', 'TH/s', 502.1],
  ['Antminer Z15', undefined, null],
  ['Antminer Z15 Pro', 'KSol/s', null],
])('reads 502.10 on an %s with the unit %s as %s TH/s', async (model, rate_unit, ths) => {
  const { hashrateThs } = await read(model, { 'GHS 5s': '502.10', rate_unit });
  expect(hashrateThs).toEqual(ths && expect.closeTo(ths, 10));
});

it('only watches other firmware under the name of an Antminer, and takes no watts from it', async () => {
  const figures = { 'GHS 5s': '12010.50', chain_acn6: 63, temp6: 55, power: 35.2 };
  const pages = { 'GET /cgi-bin/get_system_info.cgi': { macaddr: '02:00:00:00:00:01' } };
  const miner = await antminerWith('Antminer S9 Hiveon', figures, pages);
  expect([miner.controls, miner.limitation]).toEqual([{}, 'watch_only_firmware']);
  expect((await miner.identify()).mac).toBe('02:00:00:00:00:01');
  expect(await miner.read()).toMatchObject({ hashrateThs: 12.0105, powerW: null });
});

it('only watches firmware that gives its own name on its web page alone', async () => {
  const pages = { 'GET /cgi-bin/get_system_info.cgi': { minertype: 'Antminer S19 Hiveon' } };
  expect((await antminerWith('Antminer S19', {}, pages)).controls).toEqual({});
});

it('keeps a dead board and a stopped fan in their places', async () => {
  const reading = await read('Antminer S19', {
    ...{ 'GHS 5s': 63000, rate_unit: 'GH', total_rateideal: 95000, miner_count: 3 },
    ...{ fan_num: 4, fan1: 6000, fan2: 0, fan3: 5040, fan4: 4920 },
    ...{ chain_acn1: 0, temp_pcb1: '0-0-0-0', chain_rate1: '' },
    ...{ chain_acn2: 76, temp_pcb2: '51-51-66-66', chain_rate2: '31500.00' },
    ...{ chain_acn3: 76, temp_pcb3: '53-53-68-68', chain_rate3: '31500.00' },
  });
  expect(reading).toMatchObject({
    fanRpm: [6000, 0, 5040, 4920],
    boards: [
      { number: 1, hashrateThs: 0, tempC: null },
      { number: 2, hashrateThs: 31.5, tempC: 66 },
      { number: 3, hashrateThs: 31.5, tempC: 68 },
    ],
  });
  expect(lastingFaults(reading)).toEqual(['board_dead:1', 'fan_stopped:2']);
});

it.each([
  ['Antminer S9', [0, 0, 0, 0, 0, 4080, 0, 0], [0, 4080]],
  ['Antminer S9', [0, 0, 4080, 0, 0, 0, 0, 0], [4080, 0]],
  ['Antminer S9', [0, 0, 0, 0, 4080, 0, 0, 0], [4080, 0]],
  ['Antminer T17+', [0, 0, 5040, 4920, 0, 0, 0, 0], [0, 0, 5040, 4920]],
  ['Antminer T17+', [6000, 0, 5040, 0, 0, 0, 0, 0], [6000, 0, 5040, 0]],
])(
  'an %s that counts only its turning fans, on the headers %j, has the fans %j',
  async (model, headers, fanRpm) => {
    const fans = Object.fromEntries(headers.map((rpm, index) => [`fan${index + 1}`, rpm]));
    const figures = { 'GHS 5s': 13000, fan_num: headers.filter(Boolean).length, ...fans };
    expect((await read(model, figures)).fanRpm).toEqual(fanRpm);
  },
);

it('sees no dead board when its three sit on other connectors', async () => {
  const chains = { chain_acn1: 0, chain_acn2: 48, chain_acn3: 48, chain_acn4: 48 };
  const { boards } = await read('Antminer S17', { 'GHS 5s': 53000, ...chains });
  expect(boards.map(({ number }) => number)).toEqual([2, 3, 4]);
});

it('reads a hashing machine whose web server refuses connections', async () => {
  const { host, ports } = await answering({
    'tcp stats': stats('Antminer S19', { 'GHS 5s': 94500 }),
  });
  const miner = await recognise({ host, ports: { ...ports, http: ports.whatsminer } });
  expect([miner.controls, miner.limitation]).toEqual([{}, 'web_server_down']);
  expect((await miner.identify()).model).toBe('Antminer S19');
  expect((await miner.read()).hashrateThs).toBe(94.5);
});

it.each([
  ['Antminer S21+ Hyd.', [71]],
  ['Antminer S19 Pro+ Hyd.', []],
])('takes the water of an %s neither for chips nor for boards', async (model, chipTempsC) => {
  const sensors = {
    temp_pcb: [35, 48, 58, 50],
    temp_chip: [35, 35, 58, 58],
    temp_pic: [71, 49, 52, 51],
  };
  const chain = [{ index: 0, rate_real: 100_000, ...sensors }];
  const reading = await read(model, { rate_5s: 100_000, fan_num: 4, fan: [0, 0, 0, 0], chain });
  expect(reading).toMatchObject({ tempsC: [52], chipTempsC, fanRpm: [] });
});
