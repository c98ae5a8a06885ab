import { expect, test } from './harness';

test('the browser accepts the manifest and its icons, from any screen', async ({
  page,
  server,
}) => {
  await page.goto('/app/machines/any');
  const browser = await page.context().newCDPSession(page);
  const { errors, manifest } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Rigdeck', startUrl: `${server.url}/app/` });
  const icons = await Promise.all(manifest.icons.map(({ url }) => page.request.get(url)));
  expect(icons.map((icon) => icon.headers()['content-type'])).toEqual(['image/png', 'image/png']);
});
