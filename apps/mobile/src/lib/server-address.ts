import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';

const ADDRESS_ITEM = 'rigdeck.server';

/** The web build talks only to the server that served it. */
export const canChooseServer = Platform.OS !== 'web';

/** The https origin of a typed address, or null. A bare host name is taken as https. */
export function httpsOriginOf(typed: string): string | null {
  const address = typed.trim();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    return url.protocol === 'https:' && !url.username && !url.password ? url.origin : null;
  } catch {
    return null;
  }
}

/** `origin` is null on a phone whose build has no preset, until the user types one. */
export const useServerAddress = create<{ origin: string | null }>(() => ({
  origin: canChooseServer
    ? httpsOriginOf(process.env.EXPO_PUBLIC_API_URL ?? '')
    : window.location.origin,
}));

export const serverOrigin = (): string | null => useServerAddress.getState().origin;

/** Only while signed out: a session's tokens must never go to another server. */
export async function chooseServer(origin: string): Promise<void> {
  await AsyncStorage.setItem(ADDRESS_ITEM, origin);
  useServerAddress.setState({ origin });
}

export async function restoreServer(): Promise<void> {
  const origin = canChooseServer ? await AsyncStorage.getItem(ADDRESS_ITEM) : null;
  if (origin) useServerAddress.setState({ origin });
}
