import { forgetUnsentLanguage } from '@/features/account/services/language';
import { setBackgroundCheck } from '@/features/alerts/services/background-check';
import { forgetDeviceNotes } from '@/features/alerts/services/device-notes';
import { forgetPushes } from '@/features/alerts/services/pushes';
import { forgetHandledOutcomes } from '@/features/commands/services/handled-outcomes';
import { forgetOwnCommands } from '@/features/commands/services/own-commands';
import { removeSnapshot } from '@/features/fleet/services/snapshot';
import { forgetWarranties } from '@/features/warranty/services/look-up';
import { queryCache } from '@/lib/query-cache';
import type { SignOutHook } from '@/lib/sign-out-hooks';
import { forgetFleet } from '@/stores/fleet';
import { stopSelecting } from '@/stores/selection';
import { settleStepUp } from '@/stores/step-up';

/** Everything that this device holds of an account. Whatever keeps such data adds its line here. */
export const signOutWipes: readonly SignOutHook[] = [
  () => queryCache.clear(),
  () => settleStepUp(false),
  () => setBackgroundCheck(false),
  stopSelecting,
  forgetFleet,
  removeSnapshot,
  forgetHandledOutcomes,
  forgetOwnCommands,
  forgetPushes,
  forgetDeviceNotes,
  forgetWarranties,
  forgetUnsentLanguage,
];
