import { SECOND, serverApi } from '@rigdeck/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { sendRequest } from './http';

const PROBE_EVERY_MS = 3 * SECOND;

// Not `isInternetReachable`: a site's own server answers on a network with no way out.
function noteNetwork({ isConnected }: NetworkState): void {
  useConnectivity.setState({ networkUp: isConnected !== false });
}

/** Keeps the connectivity store and the query cache in step with the phone. Returns the way to stop. */
export function watchConnectivity(): () => void {
  let probing = false;
  const probe = async (): Promise<void> => {
    const { networkUp, serverAnswers } = useConnectivity.getState();
    if (probing || serverAnswers || !networkUp || AppState.currentState === 'background') return;
    probing = true;
    await Promise.allSettled([sendRequest(serverApi.health)]);
    probing = false;
  };
  const readNetwork = (): void => void getNetworkStateAsync().then(noteNetwork);

  readNetwork();
  const timer = setInterval(probe, PROBE_EVERY_MS);
  const network = addNetworkStateListener(noteNetwork);
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    readNetwork();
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
