import { modelName, osName } from 'expo-device';

/** How this device is listed among the account's sessions. */
export function deviceLabel(): string {
  return (modelName ?? osName ?? 'Rigdeck').slice(0, 80);
}
