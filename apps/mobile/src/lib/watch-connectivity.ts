import { SECOND, serverApi } from '@rigdeck/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { sendRequest } from './http';

const PROBE_EVERY_MS = 3 * SECOND;

/** Keeps the connectivity store and the query cache in step with the phone. Returns the way to stop. */
export function watchConnectivity(): () => void {
  let probing = false;
  // The server's answer outranks the phone's word: iOS says "not connected" when its own check
  // times out or a VPN waits for traffic, and a browser says so while localhost still answers.
  const probe = async (): Promise<void> => {
    if (probing || isOnline(useConnectivity.getState())) return;
    if (AppState.currentState === 'background') return;
    probing = true;
    const [{ status }] = await Promise.allSettled([sendRequest(serverApi.health)]);
    if (status === 'fulfilled') useConnectivity.setState({ networkUp: true });
    probing = false;
  };
  // Not `isInternetReachable`: a site's own server answers on a network with no way out.
  const noteNetwork = ({ isConnected }: NetworkState): void => {
    useConnectivity.setState({ networkUp: isConnected !== false });
    if (isConnected) void probe();
  };
  const readNetwork = (): void => void getNetworkStateAsync().then(noteNetwork);

  readNetwork();
  const timer = setInterval(probe, PROBE_EVERY_MS);
  const network = addNetworkStateListener(noteNetwork);
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') readNetwork();
  });
  const stopFollowing = useConnectivity.subscribe((state) =>
    onlineManager.setOnline(isOnline(state)),
  );

  return () => {
    clearInterval(timer);
    network.remove();
    foreground.remove();
    stopFollowing();
  };
}
