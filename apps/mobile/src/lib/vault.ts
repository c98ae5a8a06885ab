import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { serverOrigin } from './server-address';
import type { Vault } from './vault-types';

// Readable while the phone is locked, for the background check; never part of a backup.
const access = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Every item belongs to one server. Hashed, since the store's names allow few characters. */
async function itemName(purpose: string): Promise<string> {
  const scope = `${serverOrigin()} ${purpose}`;
  return `rigdeck.${await digestStringAsync(CryptoDigestAlgorithm.SHA256, scope)}`;
}

const load = async (purpose: string): Promise<string | null> =>
  SecureStore.getItemAsync(await itemName(purpose), access);
const keep = async (purpose: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(await itemName(purpose), value, access);

export const vault: Vault = {
  read: async () => JSON.parse((await load('tokens')) ?? '{}'),
  write: (tokens) => keep('tokens', JSON.stringify(tokens)),
  clear: async () => SecureStore.deleteItemAsync(await itemName('tokens'), access),
  readAbandoned: async () => JSON.parse((await load('abandoned')) ?? '[]'),
  writeAbandoned: (sessions) => keep('abandoned', JSON.stringify(sessions)),
  readVerification: async () => JSON.parse((await load('verification')) ?? 'null'),
  writeVerification: (pending) => keep('verification', JSON.stringify(pending)),
  exclusively: (work) => work(),
  readDeviceKey: async (email) => (await load(`device ${email}`)) ?? undefined,
  writeDeviceKey: (email, deviceKey) => keep(`device ${email}`, deviceKey),
};
