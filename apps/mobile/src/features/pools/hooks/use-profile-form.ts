import { poolProfileInputSchema, type PoolProfile, type ReportedPool } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { draftOf, draftOfReported, emptyDraft, inputOf, type PoolDraft } from '../rules/pool-draft';
import { removePoolProfile, savePoolProfile } from '../services/pools';

export interface ProfileFormOptions {
  /** Left out for a new profile. */
  profile?: PoolProfile;
  /** What a new profile starts with. */
  startFrom?: readonly ReportedPool[];
  onSaved: (profile: PoolProfile) => void;
}

interface PoolProfileForm extends Form<{ label: string; pools: PoolDraft[] }> {
  remove: () => Promise<void>;
}

export function useProfileForm({
  profile,
  startFrom = [],
  onSaved,
}: ProfileFormOptions): PoolProfileForm {
  const [id] = useState(profile?.id ?? randomUUID);
  const drafts = profile?.pools.map(draftOf) ?? startFrom.map(draftOfReported);
  const savedPools = profile && JSON.stringify(drafts.map(inputOf));
  const form = useForm({
    schema: poolProfileInputSchema,
    initial: { label: profile?.label ?? '', pools: drafts.length > 0 ? drafts : [emptyDraft] },
    toInput: ({ label, pools }) => ({ label, pools: pools.map(inputOf) }),
    // Only what changed, so that a new name does not undo another phone's change of wallet.
    onSubmit: ({ label, pools }) =>
      savePoolProfile(id, {
        ...(label !== profile?.label && { label }),
        ...(JSON.stringify(pools) !== savedPools && { pools }),
      }).then(onSaved),
  });
  return { ...form, remove: () => removePoolProfile(id) };
}
