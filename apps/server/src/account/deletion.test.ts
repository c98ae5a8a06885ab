import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { accountApi, DAY, HOUR, machineApi, MINUTE } from '@rigdeck/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { callsTo, NEW_PASSWORD, outcome } from '../auth/testing/accounts';
import { furnishedAccount } from '../auth/testing/furnished-account';
import { mailboxOf } from '../platform/mail/spool';
import { newAgent, newUser, startTestServer, until } from '../testing';
import type { TestUser } from '../testing/users';

const server = await startTestServer();
server.clock.freeze();
const home = callsTo(server);

const requestDeletion = (user: TestUser, password = user.password) =>
  user.attempt(accountApi.requestDeletion, { body: { password } });

/** Walks the schema itself, so a table that is added later is searched too. */
async function tablesHolding(marks: string[]) {
  const { db } = server.ctx;
  const { rows: tables } = await sql<{ name: string }>`select tablename as name from pg_tables
    where schemaname = current_schema() order by 1`.execute(db);
  const holding = [];
  for (const { name } of tables) {
    const { rows } = await sql`select 1 from ${sql.table(name)} as each_row
      where each_row::text ~ ${marks.join('|')} limit 1`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

async function busyAccount() {
  const account = await furnishedAccount(server);
  const { user, agent, machine, pushToken } = account;
  await server.advance(6 * MINUTE);
  await agent.report();
  await home.guessWrong(user.email, 1);
  await home.register(user.email, NEW_PASSWORD);
  await home.forgot(user.email);
  await user.call(machineApi.bind, { body: { serial: 'NOTYETSEEN01', claimCode: '0'.repeat(12) } });
  // The agent goes on as a stranger that lists its serials, so it is no record of the account.
  const ids = Object.values(account.ids).filter((id) => id !== account.ids.agentId);
  return { ...account, marks: [...ids, user.email, pushToken], serial: machine.serial };
}

test('a wrong password deletes nothing', async () => {
  const user = await newUser(server);
  expect(await outcome(requestDeletion(user, 'a guess'))).toBe('wrong_password');
  await server.advance(HOUR);
  expect(await outcome(user.attempt(accountApi.read))).toBe(200);
});

test('nothing of the user is left in any table or in the spool, and others keep theirs', async () => {
  const [leaving, staying] = [await busyAccount(), await busyAccount()];
  const mailboxes = () => readdir(join(server.config.dataDir, 'mail'));
  await server.advance(0);
  expect(await tablesHolding(leaving.marks)).toEqual(
    expect.arrayContaining([
      'latest_reports',
      'fleet_rollups',
      'push_tokens',
      'alerts',
      'commands',
      'pool_profiles',
      'schedules',
      'challenges',
    ]),
  );
  expect(await mailboxes()).toContain(mailboxOf(leaving.user.email));
  const kept = await tablesHolding(staying.marks);

  expect(await outcome(requestDeletion(leaving.user))).toBe(202);
  await server.advance(0);
  expect(await tablesHolding(staying.marks)).toEqual(kept);
  expect(await tablesHolding(leaving.marks)).toEqual([]);
  await until(async () => !(await mailboxes()).includes(mailboxOf(leaving.user.email)));
  expect(await mailboxes()).toContain(mailboxOf(staying.user.email));

  await leaving.agent.disconnect();
  await until(() => !server.ctx.agents.byAgentId.has(leaving.ids.agentId));
  await server.advance(DAY);
  expect(await tablesHolding([leaving.serial, leaving.ids.agentId])).toEqual([]);
});

test('it signs out and unbinds at once, switches no miner, and frees serials and address', async () => {
  const { user, agent, machine } = await furnishedAccount(server);
  const tablet = await home.addPhone(user.email);
  const offered = agent.framesOf('command').length;
  await requestDeletion(user);
  expect(await outcome(user.attempt(accountApi.read))).toBe('invalid_token');
  expect(await outcome(home.refresh(tablet))).toBe('invalid_token');
  expect(await outcome(home.login(user.email))).toBe('invalid_credentials');
  await until(() => !agent.claimed && agent.bound.size === 0);

  await server.advance(MINUTE);
  const next = home.as(await home.signUp(user.email));
  await next.call(machineApi.bind, {
    body: { serial: machine.serial, claimCode: agent.claimCode },
  });
  await until(() => agent.bound.has(machine.serial));
  await server.advance(DAY);
  expect(agent.framesOf('command')).toHaveLength(offered);
});

test('a relay that was claimed with no machine bound is freed too', async () => {
  const user = await newUser(server);
  const { agent } = await newAgent(server);
  await user.call(machineApi.bind, {
    body: { serial: 'NOTLISTED001', claimCode: agent.claimCode },
  });
  await until(() => agent.claimed);
  await requestDeletion(user);
  await until(() => !agent.claimed);
});
