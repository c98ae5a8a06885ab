import { SECOND } from '@rigdeck/contract';
import { AppState } from 'react-native';
import { useFleet } from '@/stores/fleet';
import { loadSnapshot, saveSnapshot } from './snapshot';

/** A large fleet is saved less often: 5,000 machines about once a minute. */
const restMs = (machineCount: number): number => SECOND + 12 * machineCount;

/** Shows the saved fleet until the server answers, and keeps it fresh. Returns the way to stop. */
export function keepSnapshot(userId: string): () => void {
  let stopped = false;
  let unsaved = false;
  let resting: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(resting);
    resting = undefined;
    if (!unsaved) return;
    unsaved = false;
    const picture = useFleet.getState();
    resting = setTimeout(save, restMs(picture.machines.size));
    // On a full disk the older snapshot stays, and it states its own age.
    saveSnapshot(userId, picture).catch(() => undefined);
  }

  void loadSnapshot(userId).then((saved) => {
    if (saved && !stopped && !useFleet.getState().totals) useFleet.setState(saved);
  });
  const stopFollowing = useFleet.subscribe((now, before) => {
    unsaved ||= now.confirmed;
    const lostServer = before.confirmed && !now.confirmed;
    if (now.totals && (!resting || lostServer)) save();
  });
  const leaving = AppState.addEventListener('change', (state) => state === 'background' && save());

  return () => {
    stopped = true;
    clearTimeout(resting);
    stopFollowing();
    leaving.remove();
  };
}
