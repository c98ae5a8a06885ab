import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectToHolder } from '@rigdeck/cli-kit';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { readTables } from '../../backup/read-tables';
import { holdDatabase, reachDatabase } from '../../open-context';
import { onPostgres } from '../../testing';
import { readConfig } from '../config';
import { openDurablePglite } from './durable-pglite';
import { keepUp } from './embedded';
import { borrowDatabase } from './lending';
import { migrate } from './migrate';

describe.skipIf(onPostgres)('the embedded database', () => {
  const log = pino({ level: 'silent' });
  let scratch, config, database;
  const rowsOf = async (text, db = database.db) => (await sql.raw(text).execute(db)).rows;

  beforeAll(async () => {
    scratch = await mkdtemp(join(tmpdir(), 'rigdeck-test-'));
    // Longer than a socket's path may be.
    config = readConfig({ RIGDECK_DATA_DIR: join(scratch, 'long'.repeat(30)) });
    database = await holdDatabase(config, log);
    await rowsOf('create table notes (id int primary key, text text)');
  });
  afterAll(async () => {
    await database.close();
    await rm(scratch, { recursive: true });
  });

  test('syncs each commit to disk', async () => {
    await database.close();
    const pglite = await openDurablePglite(join(config.dataDir, 'database'));
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (const id of [1, 2, 3]) {
      fsync.mockClear();
      await pglite.query('insert into notes values ($1)', [id]);
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockRestore();
    await pglite.close();
    database = await holdDatabase(config, log);
    expect(await rowsOf('select id from notes')).toHaveLength(3);
  });

  test('refuses a second owner', async () => {
    await expect(holdDatabase(config, log)).rejects.toThrow(/Another Rigdeck is using/);
  });

  test('stays the same size under updates, with upkeep', async () => {
    await rowsOf(`insert into notes select n, repeat('x', 200) from generate_series(10, 3000) n`);
    const sizes = [];
    for (let round = 0; round < 8; round++) {
      await rowsOf('update notes set text = text');
      await keepUp(database.db);
      sizes.push(Number((await rowsOf(`select pg_total_relation_size('notes') s`))[0].s));
    }
    expect(Math.max(...sizes)).toBeLessThan(sizes[0] * 1.5);
  });

  test('leaves the event loop free during a query', async () => {
    const slow = rowsOf('select count(*) from generate_series(1, 2000000)').then(() => 'query');
    const timer = new Promise((resolve) => setTimeout(resolve, 5, 'timer'));
    expect(await Promise.race([slow, timer])).toBe('timer');
    await slow;
  });

  test('fails a query that would wait for its own transaction', async () => {
    const stuck = database.db.transaction().execute(() => rowsOf('select 1'));
    await expect(stuck).rejects.toThrow(/holds the only connection/);
    expect(await rowsOf('select 1 n')).toEqual([{ n: 1 }]);
  });

  test('is lent to host commands, and one that dies leaves no open transaction', async () => {
    const borrowed = await reachDatabase(config, log);
    expect(await rowsOf(`select '2030-01-01Z'::timestamptz t`, borrowed.db)).toEqual([
      { t: new Date('2030-01-01Z') },
    ]);
    await expect(rowsOf('select nonsense', borrowed.db)).rejects.toMatchObject({ code: '42703' });
    await borrowed.close();

    const socket = await connectToHolder(config.dataDir);
    const dying = await borrowDatabase(socket).db.startTransaction().execute();
    await rowsOf('delete from notes', dying);
    socket.destroy();
    expect(await rowsOf('select id from notes where id = 1')).toHaveLength(1);
  });

  test('is taken back from a host command that stalls in a transaction', async () => {
    const stalled = await (await reachDatabase(config, log)).db.startTransaction().execute();
    await rowsOf('delete from notes', stalled);
    expect(await rowsOf('select id from notes where id = 1')).toHaveLength(1);
    await expect(rowsOf('select 1', stalled)).rejects.toThrow(/kept it waiting/);
  });

  test('goes on while a backup is paused, and the backup stays of one instant', async () => {
    const [{ count }] = await rowsOf('select count(*)::int from notes');
    const borrowed = await reachDatabase(config, log);
    const backedUp = [];
    await borrowed.db.connection().execute(async (connection) => {
      for await (const { rows = [] } of readTables(connection)) {
        backedUp.push(...rows);
        await rowsOf('delete from notes where id > 1');
        await keepUp(database.db);
      }
    });
    await borrowed.close();
    expect(count).toBeGreaterThan(2000);
    expect(backedUp).toHaveLength(count);
    expect(backedUp).toContain('(2,)');
  });

  test('is refused when a newer program has migrated it', async () => {
    await migrate(database.db, { a: 'select 1', b: 'select 1' });
    await expect(migrate(database.db, { a: 'select 1' })).rejects.toThrow(/newer Rigdeck/);
  });
});
