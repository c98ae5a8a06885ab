import { accountApi } from '@rigdeck/contract';
import axe from 'axe-core';
import { expect, test, until } from './harness';
import { furnish, walkSignedIn, walkSignedOut } from './walkthrough';

test.slow();

/** Every text and spoken label on the page. */
const wordsOn = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('body *:not(script, style, noscript)')].flatMap((element) => [
      ...[...element.childNodes]
        .filter((node) => node.nodeType === Node.TEXT_NODE)
        .map((node) => node.textContent),
      ...['aria-label', 'placeholder'].map((name) => element.getAttribute(name) ?? ''),
    ]),
  );

// Names, the test's own data, units, and the words that Brazilian miners say in English.
const sameInBoth = new RegExp(
  [
    String.raw`Rigdeck|English|Português( \(Brasil\))?|IP Geolocation by DB-IP|Ethernet|Wi-Fi|ntfy|Webhook|localhost`,
    String.raw`Braiins Pool|OCEAN|F2Pool|ViaBTC|AntPool|Luxor|Solo CKPool`,
    String.raw`Rack|Antminer|S21\w*|P1|Chrome|Linux|Pixel|UTC|\S+@example\.com|owner(\.rig)?|x9\.rig|pool\.example\.com|stratum\+\S+|^(rigdeck[- ]|curl )[^]*`,
    String.raw`\b(Hashrate|Pools?|Worker|URL|Chips|Sensor|TH/s|J/TH|k?Wh?|RPM|rpm|min|X{4})\b`,
  ].join('|'),
  'g',
);

test('every screen and sheet changes to Portuguese with the language', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const account = await furnish(server, owner);
  const stranger = await browser.newPage();
  async function wordsOfEveryScreen() {
    const words = new Set<string>();
    const collectFrom = (from) => async () =>
      (await wordsOn(from)).forEach((text) => words.add(text));
    await Promise.all([
      walkSignedIn(page, account, collectFrom(page)),
      walkSignedOut(stranger, account, collectFrom(stranger)),
    ]);
    return words;
  }

  const english = await wordsOfEveryScreen();
  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();
  await expect(page.getByRole('tab', { name: 'Conta' })).toBeVisible();
  await until(async () => (await owner.call(accountApi.read)).locale === 'pt-BR');
  await stranger.goto('/app/');
  await stranger.getByRole('button', { name: 'Português' }).click();

  const portuguese = [...(await wordsOfEveryScreen())];
  expect(english.size).toBeGreaterThan(200);
  expect(portuguese.filter((text) => /missing|%\{/.test(text))).toEqual([]);
  const hasWords = (text) => /\p{L}{2}/u.test(text.replace(sameInBoth, ''));
  expect(portuguese.filter((text) => english.has(text) && hasWords(text))).toEqual([]);
  await stranger.close();
});

test.describe('on a small phone, in the longer language', () => {
  test.use({ viewport: { width: 360, height: 640 }, locale: 'pt-BR' });

  test('axe finds nothing serious, and nothing runs off the side', async ({
    page,
    browser,
    server,
    owner,
  }) => {
    const account = await furnish(server, owner);
    const stranger = await browser.newPage();
    const findings = [];
    const audit = (audited) => async (name) => {
      await audited.evaluate(axe.source);
      const { violations, overflows } = await audited.evaluate(async () => {
        await Promise.all(
          document
            .getAnimations()
            .filter((each) => each.effect.getTiming().iterations === 1)
            .map((each) => each.finished),
        );
        const scope = document.querySelector('[role=dialog]') ?? document;
        const { violations } = await window.axe.run(scope, { resultTypes: ['violations'] });
        const parts = [...scope.querySelectorAll('[dir=auto], [role=button], input')];
        const overflows = parts.some((part) => part.getBoundingClientRect().right > innerWidth + 1);
        return { violations, overflows };
      });
      if (overflows) findings.push(`${name}: wider than the screen`);
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          findings.push(`${name}: ${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
      }
    };
    await Promise.all([
      walkSignedIn(page, account, audit(page)),
      walkSignedOut(stranger, account, audit(stranger)),
    ]);
    expect(findings).toEqual([]);
    await stranger.close();
  });
});
