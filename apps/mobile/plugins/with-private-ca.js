// Android apps ignore CAs that the user installs, so a private CA has to be part of the build.
/* eslint-disable @typescript-eslint/no-require-imports */
const { X509Certificate } = require('node:crypto');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const securityConfig = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/private_ca" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

module.exports = function withPrivateCa(config, { caFile }) {
  if (!caFile) return config;
  // Parsed, so that a key in the same file never lands in the app.
  const certificate = new X509Certificate(readFileSync(caFile)).toString();
  const resources = { 'raw/private_ca.pem': certificate, 'xml/private_ca.xml': securityConfig };

  const writeResources = (mod) => {
    for (const [name, text] of Object.entries(resources)) {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, text);
    }
    return mod;
  };
  return withAndroidManifest(withDangerousMod(config, ['android', writeResources]), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/private_ca';
    return mod;
  });
};
