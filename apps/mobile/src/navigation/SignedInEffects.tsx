import { useEffect } from 'react';
import { useLanguageSync } from '@/features/account/hooks/use-language';
import { useFollowAlerts } from '@/features/alerts/hooks/use-alert-feed';
import { useReviewPrompt } from '@/features/account/hooks/use-review';
import { usePushes } from '@/features/alerts/hooks/use-pushes';
import { useFollowAgents } from '@/features/binding/hooks/use-agents';
import { useFollowCommands } from '@/features/commands/hooks/use-follow-commands';
import { useLiveFleet } from '@/features/fleet/hooks/use-live-fleet';
import { liveResync } from '@/lib/live-changes';
import { queryCache } from '@/lib/query-cache';

/** Mounted for as long as the user is signed in: the place for a feature's app-wide hooks. */
export function SignedInEffects(): null {
  useEffect(() => liveResync.subscribe(() => void queryCache.invalidateQueries()), []);
  useLiveFleet();
  useFollowAgents();
  useFollowCommands();
  useFollowAlerts();
  usePushes();
  useLanguageSync();
  useReviewPrompt();
  return null;
}
