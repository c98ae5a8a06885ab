import { limits, poolProfileInputSchema, type PoolProfile } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { AppText, Banner, Button, DeleteButton, Sheet, TextField } from '@/shared/components';
import { useForm } from '@/shared/hooks/use-form';
import { useOnline } from '@/stores/connectivity';
import { draftOf, emptyDraft, inputOf, urlProblem, type PoolDraft } from '../rules/pool-draft';
import { removePoolProfile, savePoolProfile } from '../services/pools';
import { poolStrings } from '../strings';
import { PoolFields } from './PoolFields';

interface PoolProfileSheetProps {
  /** Left out for a new profile. */
  profile?: PoolProfile;
  onClose: () => void;
}

export function PoolProfileSheet({ profile, onClose }: PoolProfileSheetProps): ReactElement {
  const { t, locale } = useStrings(poolStrings);
  const online = useOnline();
  const [id] = useState(profile?.id ?? randomUUID);
  const form = useForm({
    schema: poolProfileInputSchema,
    initial: { label: profile?.label ?? '', pools: profile?.pools.map(draftOf) ?? [emptyDraft] },
    toInput: ({ label, pools }) => ({ label, pools: pools.map(inputOf) }),
    onSubmit: (input) => savePoolProfile(id, input).then(onClose),
  });
  const { pools } = form.values;
  const replace = (from: number, count: number, ...drafts: PoolDraft[]): void =>
    form.set('pools', [...pools.slice(0, from), ...drafts, ...pools.slice(from + count)]);
  // The field at fault may have scrolled out of sight.
  const hasFieldErrors = Object.keys(form.errors).length > 0;

  return (
    <Sheet title={t(profile ? 'edit' : 'add')} dirty={form.dirty} onClose={onClose}>
      <TextField label={t('label')} {...form.field('label')} />
      {pools.map((draft, priority) => (
        <PoolFields
          key={priority}
          priority={priority}
          draft={draft}
          errorOf={(field) => form.errors[`pools.${priority}.${field}`]}
          onChange={(changed) => replace(priority, 1, changed)}
          onMoveUp={() => replace(priority - 1, 2, draft, ...pools.slice(priority - 1, priority))}
          onRemove={pools.length > 1 ? () => replace(priority, 1) : undefined}
        />
      ))}
      {pools.length < limits.poolsPerProfile && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('addBackup')}
          onPress={() => replace(pools.length, 0, emptyDraft)}
        />
      )}
      {profile && (
        <AppText variant="caption" muted centered>
          {t('editAdvice')}
        </AppText>
      )}
      <Banner message={form.formError ?? (hasFieldErrors ? t('checkFields') : null)} />
      <Button
        label={commonStrings[locale]('save')}
        busy={form.busy}
        disabled={!online || pools.some(({ url }) => urlProblem(url, locale))}
        onPress={form.submit}
      />
      {profile && (
        <DeleteButton
          label={t('remove')}
          question={t('removeTitle', { label: profile.label })}
          message={t('removeMessage')}
          onDelete={() => removePoolProfile(id).then(onClose)}
        />
      )}
    </Sheet>
  );
}
