import { StackActions } from '@react-navigation/native';
import { noticeDataSchema, tabOfNotice } from '@rigdeck/contract';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { liveChanges, liveResync } from '@/lib/live-changes';
import { navigationRef } from '@/lib/navigation-ref';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { setBackgroundCheck } from '../services/background-check';
import { noteCaughtUp, showMissedPushes, showPushes } from '../services/pushes';
import { notifier } from '../services/notifier';
import { askUnlessAskedBefore } from '../services/permission';
import { needsBackgroundCheck, useClosedAppReach } from './use-closed-app-reach';
import { usePermission } from './use-permission';

// Not `count`: Android hands a gateway's data over as text.
const tapTarget = noticeDataSchema.pick({ type: true, machineId: true });

function openTapped(data: unknown): void {
  const target = tapTarget.safeParse(data).data;
  const machineId = target?.machineId;
  // Pushed, so that a sheet which is open for another machine never turns to this one.
  if (machineId) navigationRef.dispatch(StackActions.push('MachineDetail', { machineId }));
  else if (target && tabOfNotice(target) === 'Fleet')
    navigationRef.navigate('Tabs', { screen: 'Fleet' }, { pop: true });
  else
    navigationRef.navigate('Tabs', { screen: 'Alerts', params: { show: 'active' } }, { pop: true });
}

const inBackground = (): boolean => AppState.currentState === 'background';

/** Tells of gaps in the live socket. What came before the app was opened is on its screens. */
function watchGaps(onGap: () => void): () => void {
  let justOpened = true;
  const leaving = AppState.addEventListener('change', (state) => {
    justOpened ||= state === 'background';
  });
  const stopListening = liveResync.subscribe(() => {
    if (inBackground() || !isOnline(useConnectivity.getState())) return;
    if (justOpened) void noteCaughtUp();
    else onGap();
    justOpened = false;
  });
  return () => {
    leaving.remove();
    stopListening();
  };
}

/** Turns the server's pushes into notifications for as long as the user is signed in. */
export function usePushes(): void {
  const permission = usePermission();
  const reach = useClosedAppReach();
  const hasMachines = useFleet(({ machines }) => machines.size > 0);

  // Asked once there is something to be told about.
  useEffect(() => {
    if (hasMachines && permission === 'askable') void askUnlessAskedBefore();
  }, [hasMachines, permission]);

  // Where real pushes arrive, the check would only repeat them.
  useEffect(() => {
    if (reach) void setBackgroundCheck(needsBackgroundCheck(reach));
  }, [reach]);

  useEffect(() => {
    if (reach === 'notAllowed') return;
    return liveChanges.subscribe(({ pushes }) => {
      if (pushes && !(reach === 'asNotification' && inBackground())) void showPushes(pushes);
    });
  }, [reach]);

  const fetchMissed = useEffectEvent(() => {
    // A failed look is repeated at the next resync.
    if (reach !== 'notAllowed' && reach !== 'asNotification') showMissedPushes().catch(() => {});
  });
  useEffect(() => watchGaps(() => fetchMissed()), []);
  useEffect(() => notifier.watchTaps(openTapped), []);
}
