import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { expect, test } from '@jest/globals';
import withPrivateCa from '../plugins/with-private-ca';

function introspect(env = {}) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const config = JSON.parse(String(output));
  const { ios, android } = config._internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

test('cleartext and backup are off, and only the needed permissions are asked for', () => {
  const { config, plist, manifest } = introspect();
  expect(config.experiments.baseUrl).toBeUndefined();
  expect(manifest.application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
  });
  expect(manifest.application[0].$['android:networkSecurityConfig']).toBeUndefined();
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);

  expect(plist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(plist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  const explained = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  expect(explained.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  for (const key of explained) {
    expect(plist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales['pt-BR'].ios[key]).toMatch(/^O Rigdeck /);
  }
});

test('an iOS build has the scene manifest that iOS 27 needs', () => {
  const { UISceneConfigurations } = introspect().plist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('an Android build is given a private CA, and never the key beside it', async () => {
  const root = mkdtempSync(join(tmpdir(), 'rigdeck-ca-'));
  const caFile = join(root, 'ca.pem');
  const { privateKey } = generateKeyPairSync('ed25519');
  writeFileSync(
    caFile,
    `${privateKey.export({ type: 'pkcs8', format: 'pem' })}${rootCertificates[0]}`,
  );
  const { manifest } = introspect({ RIGDECK_APP_CA: caFile });
  expect(manifest.application[0].$['android:networkSecurityConfig']).toBe('@xml/private_ca');

  // Introspection skips the steps that write files.
  const { mods } = withPrivateCa({}, { caFile });
  await mods.android.dangerous({ modRequest: { platformProjectRoot: root } });
  const written = (name) => readFileSync(join(root, 'app/src/main/res', name), 'utf8');
  expect(written('raw/private_ca.pem')).toBe(new X509Certificate(rootCertificates[0]).toString());
  expect(written('xml/private_ca.xml')).toMatch(/Permitted="false".*"system".*"@raw\/private_ca"/s);
  rmSync(root, { recursive: true });
});

test("a host's push configuration file reaches the Android build", () => {
  const { config } = introspect({ RIGDECK_APP_PUSH_CONFIG: './google-services.json' });
  expect(config.android.googleServicesFile).toBe('./google-services.json');
});
