import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { failedWith } from '@/lib/api-error';
import { claimAsOwn } from './own-commands';

/** Sends a request that carries `id`, and once more if no reply comes: the id makes that safe. */
export function sendSafely<Reply>(id: string, request: () => Promise<Reply>): Promise<Reply> {
  claimAsOwn(id);
  void impactAsync(ImpactFeedbackStyle.Medium);
  return request().catch((error: unknown) =>
    failedWith(error, 'network') ? request() : Promise.reject(error),
  );
}
