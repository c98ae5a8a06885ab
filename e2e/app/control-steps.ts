import type { Page } from '@playwright/test';
import { newFleet } from './harness';

export const button = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const commandStatus = (page: Page) => page.getByRole('status', { name: 'Commands' });

/** Bound machines that are online, and stay so. */
export async function liveFleet(...[server, owner, machines]: Parameters<typeof newFleet>) {
  const fleet = await newFleet(server, owner, machines, true);
  await fleet.agent.report();
  return fleet;
}

/** On the Dashboard. */
export async function selectMachines(page: Page, names: string[]) {
  await button(page, 'Select').click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}
