// Furnishes an account, and visits every screen and sheet in whichever language the app is in.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { authApi, commandApi, machineApi, MINUTE, poolApi, scheduleApi } from '@rigdeck/contract';
import { inventHistory, inventWarranties } from '../../apps/server/src/cli/demo/past';
import { addIdleDestination } from '../../apps/server/src/delivery/testing/notices';
import { expect, mailedCode, newFleet, PASSWORD, until } from './harness';

export type Stop = (name: string) => Promise<unknown>;

export async function furnish(server, owner) {
  const names = ['Rack 1 · 1', 'Rack 1 · 2', 'Rack 1 · 3', 'Rack 2 · 1', 'Rack 2 · 2'];
  const listed = names.map((name, index) => ({
    name,
    serial: `S21RACK000${index + 1}`,
    model: 'Antminer S21',
  }));
  const { agent, machines } = await newFleet(server, owner, listed);
  const [healthy, hot, asleep, stolen, silent] = machines;
  const pool = { url: 'stratum+tcp://pool.example.com:3333', worker: 'owner.rig' };
  for (const [index, { serial }] of machines.entries()) {
    const figures = { hashrateThs: 201.4 - index * 1.7, expectedHashrateThs: 200, powerW: 3510 };
    agent.set(serial, { ...figures, chipTempsC: [74, 76, 75], chipLimitC: 95, pool });
  }
  // From here on it reports by itself.
  await agent.disconnect();
  agent.options.reportsByItself = true;
  await (await agent.connect()).report();
  const { items } = await owner.call(machineApi.list);
  await inventHistory(
    server.ctx,
    items.filter(({ id }) => id !== silent.id),
  );
  await inventWarranties(server.ctx, [items.find(({ id }) => id === healthy.id)]);
  await addIdleDestination(server, owner);
  await owner.call(poolApi.save, {
    params: { id: randomUUID() },
    body: { label: 'P1', pools: [pool] },
  });
  await owner.call(scheduleApi.save, {
    params: { id: healthy.id, scheduleId: randomUUID() },
    body: {
      action: 'hibernate',
      days: [1, 2, 3, 4, 5],
      time: '18:00',
      timezone: 'UTC',
      enabled: true,
    },
  });
  const batch = { id: randomUUID() };
  const hibernate = { type: 'setMode', payload: { mode: 'hibernating' } };
  await owner.call(commandApi.sendBatch, {
    body: { ...batch, ...hibernate, machineIds: [asleep.id], hold: { reason: 'manual' } },
  });
  await until(
    async () => (await owner.call(commandApi.readBatch, { params: batch })).pending === 0,
  );

  const login = { email: owner.email, password: PASSWORD, deviceLabel: 'Pixel' };
  const { challengeId } = await server.anonymous.call(authApi.login, { body: login });
  const code = await mailedCode(server, owner.email);
  await server.anonymous.call(authApi.verifyCode, { body: { challengeId, code } });
  const requireStepUp = () =>
    server.ctx.db
      .updateTable('sessions')
      .set({ password_given_at: new Date(0) })
      .execute();

  agent.bound.delete(silent.serial);
  agent.set(hot.serial, { tempsC: [71, 89, 74] });
  agent.set(stolen.serial, { tempsC: [70, 87, 72], pool: { ...pool, worker: 'x9.rig' } });
  server.clock.jump(2 * MINUTE);
  await agent.report();
  return { healthy, hot, asleep, stolen, silent, batch, email: owner.email, requireStepUp };
}

const press = (page: Page, name: RegExp) => page.getByRole('button', { name }).last().click();

export async function settled(page: Page) {
  await expect(page.getByRole('heading').filter({ visible: true }).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(
    page
      .getByRole('progressbar')
      .filter({ visible: true })
      .filter({ has: page.locator('svg circle') }),
  ).toHaveCount(0);
}

function visitor(page: Page, stop: Stop) {
  return {
    async screen(name: string, path: string) {
      await page.goto(`/app/${path}`);
      await settled(page);
      await stop(name);
    },
    /** `inside` may open more sheets above it, and must close them. */
    async sheet(name: string, opener: RegExp, inside?: () => Promise<unknown>) {
      // A sheet under another is hidden, and keeps its Close button.
      const sheets = page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Close|Fechar)$/, includeHidden: true });
      const below = await sheets.count();
      await press(page, opener);
      await expect(sheets).toHaveCount(below + 1);
      await stop(name);
      await inside?.();
      await press(page, /^(Close|Fechar)$/);
      await expect(sheets).toHaveCount(below);
    },
  };
}

export async function walkSignedIn(page: Page, account, stop: Stop) {
  const { healthy, hot, asleep, stolen, silent, batch } = account;
  const { screen, sheet } = visitor(page, stop);
  await screen('fleet', '');
  await sheet('learned accounts', /^(Check|Conferir)$/);
  await press(page, /24 h/);
  await expect(page.getByText(/^Energ/)).toBeVisible();
  await stop('fleet history');
  await press(page, /24 h/);
  await press(page, /^(Select|Selecionar)$/);
  for (const name of ['Rack 1 · 1', 'Rack 2 · 2'])
    await page.getByRole('checkbox', { name }).click();
  await stop('selection');
  await sheet('hibernate many', /^Hiberna(te|r)$/);
  await sheet('select by power', /^(By|Por) kW$/);
  await sheet('more actions', /^(More actions|Mais ações)$/, async () => {
    await press(page, /^(Add a schedule|Adicionar agendamento)/);
    await expect(page.getByRole('switch').first()).toBeVisible();
    await stop('schedule many');
  });

  await screen('hot machine', `machines/${hot.id}`);
  await screen('foreign pool', `machines/${stolen.id}`);
  await sheet('put back', /^(Put it back|Restaurar)$/);
  await sheet('accept pools', /^(This was me|Fui eu)$/);
  await screen('offline machine', `machines/${silent.id}`);
  await screen('sleeping machine', `machines/${asleep.id}`);
  await sheet('end hold', /^(Stop keeping|Deixar de manter)/);
  await screen('machine', `machines/${healthy.id}`);
  await sheet('restart', /^(Restart|Reiniciar)$/);
  await sheet('keep asleep', /^(Keep asleep|Manter hibernando)/);
  await sheet('repair', /^(In repair|Em reparo)/);
  await sheet('rename', /^(Rename|Renomear)/);
  await account.requireStepUp();
  const unbind = /^(Unbind|Desvincular)/;
  await sheet('unbind', unbind, () => sheet('step-up', unbind));
  await press(page, /^Pools/);
  await expect(page.getByText('P1')).toBeVisible();
  await stop('apply pools');
  await screen('command history', `machines/${asleep.id}/commands`);
  await screen('batch', `batches/${batch.id}`);
  await sheet('restore', /^(Restore|Restaurar)$/);
  await screen('batches', 'batches');
  await screen('all schedules', 'schedules');
  await screen('schedules', `machines/${healthy.id}/schedules`);
  await sheet('schedule form', /^(Add a rule|Adicionar regra)$/, () =>
    sheet('time zone', /^(Time zone|Fuso horário)/),
  );
  await sheet('edit rule', /18:00/, () => sheet('delete rule', /^(Delete rule|Excluir regra)$/));
  await screen('warranty', `warranty?serial=${healthy.serial}`);
  await screen('replace relay', 'replace-relay');
  await screen('add machine', 'add-machine');
  await page.getByLabel(/^(Serial number|Número de série)$/).fill('S21RACK0009');
  await press(page, /^Continu(e|ar)$/);
  await expect(page.getByText('rigdeck-agent run')).toBeVisible();
  await stop('connect machine');

  await screen('alerts', 'alerts');
  await screen('alert settings', 'alerts/settings');
  await sheet('new destination', /(Add a destination|Adicionar destino)/);
  await sheet('destination', /localhost/);
  await screen('pools', 'pools');
  await sheet('pool form', /^(Add profile|Adicionar perfil)$/);
  await sheet('edit profile', /^Edit(ar)? P1$/, async () => {
    await sheet('delete profile', /^(Delete profile|Excluir perfil)$/);
    const label = page.getByLabel(/^(Profile name|Nome do perfil)$/);
    await label.fill('P2');
    await press(page, /^(Close|Fechar)$/);
    await expect(label).toBeHidden();
    await stop('discard');
    await press(page, /^(Keep editing|Continuar editando)$/);
    await label.fill('P1');
  });
  await screen('sessions', 'account/sessions');
  await sheet('end session', /Pixel$/);
  await sheet('end all sessions', /^(Sign out everywhere|Sair de todos os aparelhos)$/);
  await screen('activity', 'account/activity');
  await screen('review', 'account/review');
  await screen('tokens', 'account/tokens');
  await sheet('new token', /^(New|Novo) token$/);
  await screen('authenticator', 'account/authenticator');
  await press(page, /^(Set up|Configurar)$/);
  await page.getByLabel(/^(Password|Senha)$/).fill(PASSWORD);
  await press(page, /^Continu(e|ar)$/);
  await expect(page.getByRole('img', { name: /^QR/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await stop('enrol authenticator');
  await screen('account', 'account');
  await sheet('waves', /^(Start in waves|Partida em ondas)/);
  await sheet('password', /^(Change password|Alterar senha)/);
  await sheet('sign-out', /^(Sign out|Sair)$/);
  await sheet('deletion', /^(Delete my data|Excluir meus dados)/);
}

/** For a page of a browser that the account does not know. */
export async function walkSignedOut(page: Page, { email }, stop: Stop) {
  const { screen, sheet } = visitor(page, stop);
  await screen('register', 'register');
  await screen('forgot password', 'forgot-password');
  await screen('reset password', 'reset-password');
  await screen('sign-in', 'sign-in');
  await page.getByLabel(/^E-?mail$/).fill(email);
  await page.getByLabel(/^(Password|Senha)$/).fill(PASSWORD);
  await press(page, /^(Sign in|Entrar)$/);
  await expect(page.getByText('rigdeck mail')).toBeVisible();
  await stop('verify');
  await sheet('not me', /^(Not me|Não fui eu)$/);
  await press(page, /^(Back|Voltar)$/);
}
