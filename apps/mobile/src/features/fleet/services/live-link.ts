import { REPORT_INTERVAL_MS, SECOND, type LiveChanges, type LiveFrame } from '@rigdeck/contract';
import { AppState } from 'react-native';
import { onLocaleChange } from '@/lib/i18n';
import { liveChanges, liveResync } from '@/lib/live-changes';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { applyChanges, noteServerTime, useFleet } from '@/stores/fleet';
import { openLiveSocket, SILENCE_LIMIT_MS } from './live-socket';
import { readFleet } from './read-fleet';

const BATCH_MS = 250;
/** A working socket asks for the first read sooner, which spares a large fleet a second one. */
const SOCKET_HEAD_START_MS = SECOND;

const doubtPicture = (): void => useFleet.setState({ confirmed: false });

/** Keeps the fleet store current, by the socket or else by polling. Returns the way to stop. */
export function startLiveLink(): () => void {
  let socketState: 'opening' | 'up' | 'down' = 'opening';
  let waiting: LiveChanges[] = [];
  let flushedAt = 0;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer = setTimeout(poll, SOCKET_HEAD_START_MS);

  function flush(): void {
    clearTimeout(flushTimer);
    const batch = waiting;
    waiting = [];
    flushedAt = Date.now();
    applyChanges(batch);
    // After the store, so that a command shows as done only beside the state that it led to.
    batch.forEach(liveChanges.emit);
  }

  function enqueue(changes: LiveChanges): void {
    waiting.push(changes);
    // By the clock and not only by a timer, which Android holds back in the background.
    const sinceFlushMs = Math.abs(Date.now() - flushedAt);
    if (sinceFlushMs >= BATCH_MS) flush();
    else if (waiting.length === 1) flushTimer = setTimeout(flush, BATCH_MS - sinceFlushMs);
  }

  function pollLater(): void {
    clearTimeout(pollTimer);
    pollTimer = setTimeout(poll, REPORT_INTERVAL_MS);
  }

  function poll(): void {
    pollLater();
    const { confirmed } = useFleet.getState();
    if ((socketState === 'up' && confirmed) || AppState.currentState === 'background') return;
    void readFleet();
    // Alerts and commands have no socket either.
    if (confirmed) liveResync.emit();
  }

  function resync(): void {
    if (waiting.length > 0) flush();
    pollLater();
    void readFleet();
    liveResync.emit();
  }

  function onFrame(frame: LiveFrame): void {
    if (socketState !== 'up') useConnectivity.setState({ socketUp: true });
    socketState = 'up';
    noteServerTime(frame.serverTime);
    if (frame.type === 'resync') return resync();
    if (frame.type === 'changes') enqueue(frame);
    if (useFleet.getState().confirmed) useFleet.setState({ lastUpdatedAt: Date.now() });
  }

  function onDown(cause: 'closed' | 'silent'): void {
    if (socketState === 'down') return;
    socketState = 'down';
    useConnectivity.setState({ socketUp: false });
    if (cause === 'silent') doubtPicture();
    // This read also learns what a close code meant: an ended session, or one that needs its code.
    resync();
  }

  const socket = openLiveSocket({ onFrame, onDown });
  // The server words a socket's notices in the language that it was opened with.
  const stopFollowingLocale = onLocaleChange(socket.reconnect);

  function comeBack(): void {
    const quietForMs = Date.now() - (useFleet.getState().lastUpdatedAt ?? 0);
    if (quietForMs > SILENCE_LIMIT_MS) doubtPicture();
    if (socketState !== 'up' || quietForMs > SILENCE_LIMIT_MS) socket.reconnect();
    resync();
  }

  let wasAway = AppState.currentState === 'background';
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasAway) comeBack();
    if (state !== 'inactive') wasAway = state === 'background';
  });
  const stopFollowing = useConnectivity.subscribe((now, before) => {
    if (isOnline(now) === isOnline(before)) return;
    if (isOnline(now)) comeBack();
    else doubtPicture();
  });

  return () => {
    socket.close();
    useConnectivity.setState({ socketUp: false });
    clearTimeout(flushTimer);
    clearTimeout(pollTimer);
    foreground.remove();
    stopFollowing();
    stopFollowingLocale();
    doubtPicture();
  };
}
