import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { groupInFours, machineApi, writeClaimLabel } from '@rigdeck/contract';
import { encode } from 'uqr';
import { expect, newAgent, test } from './harness';

/** A grey YUV4MPEG2 film of one frame, which Chromium's fake camera plays in a loop. */
function filmOfQrCode(text: string) {
  const [width, height, scale] = [640, 480, 10];
  const { data } = encode(text, { border: 4 });
  const luma = Buffer.alloc(width * height).map((_, at) =>
    data[Math.floor(at / width / scale)]?.[Math.floor((at % width) / scale)] ? 16 : 235,
  );
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc((width * height) / 2, 128)]);
}

const label = { serial: 'SMTTD4X2024A0017', claimCode: '7K2M9QXD4TBH' };

test.use({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'rigdeck-camera-'));
      const film = join(folder, 'label.y4m');
      writeFileSync(film, filmOfQrCode(writeClaimLabel(label)));
      const camera = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${film}`,
        '--deny-permission-prompts',
      ];
      await use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera] });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test("a relay's QR code fills the serial and the code", async ({ page, server, owner }) => {
  const { agent } = await newAgent(server, [{ serial: label.serial }]);
  agent.claimCode = label.claimCode;
  agent.sayHello();
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));

  await page.goto('/app/add-machine');
  await page.getByRole('button', { name: 'Scan a code' }).click();
  await expect(page.getByText('The camera is not allowed.')).toBeVisible();
  await page.getByRole('button', { name: 'Type it instead' }).click();

  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Scan a code' }).click();
  await expect(page.getByLabel('Claim code')).toHaveValue(groupInFours(label.claimCode));
  await expect(page.getByLabel('Serial number')).toHaveValue(label.serial);
  await page.getByRole('button', { name: 'Bind machine' }).click();
  await expect(page.getByRole('heading', { name: 'Antminer S19 0017' })).toBeVisible();

  expect((await owner.call(machineApi.list)).items).toMatchObject([{ serial: label.serial }]);
  expect(fetched.filter((url) => !url.startsWith(server.url))).toEqual([]);
});
