import { describeFault, MINUTE } from '@rigdeck/contract';
import { describe, expect, it } from 'vitest';
import { FaultDetector } from './fault-detector';
import { families, lastingFaults, simulated } from './testing/miners';

const oneBoard = /axe|avalon-(q|nano)/;
const firstBoardNumber = (family) => (/whatsminer|avalon/.test(family) ? 0 : 1);
const readingOf = async (options) => (await simulated(options)).miner.read();

describe.each(families)('a simulated %s', (family) => {
  const first = firstBoardNumber(family);

  it('has no fault while healthy, and its boards add up to its hashrate', async () => {
    const reading = await readingOf({ family, faults: { frozen: true } });
    expect(lastingFaults(reading)).toEqual([]);
    expect(reading.boards).toHaveLength(oneBoard.test(family) ? 1 : 3);
    const sum = reading.boards.reduce((total, board) => total + board.hashrateThs, 0);
    expect(sum).toBeCloseTo(reading.hashrateThs);
  });

  it.runIf(!oneBoard.test(family)).each([0, 1, 2])(
    'keeps dead board %d in its place',
    async (deadBoard) => {
      const reading = await readingOf({ family, faults: { deadBoard } });
      expect(
        reading.boards.map(({ number, hashrateThs, tempC, chipTempC }) => [
          number,
          hashrateThs > 0,
          (tempC ?? chipTempC) !== null,
        ]),
      ).toEqual(
        [0, 1, 2].map((index) => [first + index, index !== deadBoard, index !== deadBoard]),
      );
      expect(lastingFaults(reading)).toEqual([`board_dead:${first + deadBoard}`]);
    },
  );

  it.runIf(!/bitaxe|nano/.test(family)).each([0, 1])(
    'keeps stopped fan %d in its place',
    async (stoppedFan) => {
      const { machine, miner } = await simulated({ family });
      const detector = new FaultDetector();
      const healthy = detector.withFaults(await miner.read(), 0);
      machine.faults.stoppedFan = stoppedFan;
      detector.withFaults(await miner.read(), 0);
      const { fanRpm, errorCodes } = detector.withFaults(await miner.read(), 2 * MINUTE);
      expect(fanRpm.map(Boolean)).toEqual(healthy.fanRpm.map((_, index) => index !== stoppedFan));
      expect(errorCodes).toEqual([`fan_stopped:${stoppedFan + 1}`]);
    },
  );

  it('has a fault when it hashes with a sensor that gives no value', async () => {
    const reading = await readingOf({ family, faults: { failedSensor: 0 } });
    expect(lastingFaults(reading)).toEqual([`sensor_failed:${first}`]);
  });
});

describe('a dead board', () => {
  const damaged = () => readingOf({ family: 'antminer', faults: { deadBoard: 1 } });

  it('counts after two minutes, and afresh after a reboot', async () => {
    const [reading, detector] = [await damaged(), new FaultDetector()];
    const codesAt = (minutes, uptimeS) =>
      detector.withFaults({ ...reading, uptimeS }, minutes * MINUTE).errorCodes;
    expect([codesAt(0, 600), codesAt(1.9, 714), codesAt(2, 720)]).toEqual([
      [],
      [],
      ['board_dead:2'],
    ]);
    expect([codesAt(2.5, 10), codesAt(4.5, 130)]).toEqual([[], ['board_dead:2']]);
  });

  it.each([{ starting: true }, { mode: 'hibernating' }])(
    'does not count with %j',
    async (change) => {
      expect(lastingFaults({ ...(await damaged()), ...change })).toEqual([]);
    },
  );
});

it('sees no fault in the fans of an immersed machine, which all stand', async () => {
  const reading = await readingOf({ family: 'antminer' });
  expect(lastingFaults({ ...reading, fanRpm: [0, 0, 0, 0] })).toEqual([]);
});

it('gives codes that are put into words in both languages', async () => {
  const codes = lastingFaults(
    await readingOf({ family: 'antminer', faults: { deadBoard: 0, stoppedFan: 1 } }),
  );
  const words = (locale) => codes.map((code) => describeFault(code, 'Antminer S21', locale));
  expect(words('en')).toEqual(['Board 1 does not hash', 'Fan 2 has stopped']);
  expect(words('pt-BR')).toEqual(['A placa 1 não está minerando', 'A ventoinha 2 parou']);
});
