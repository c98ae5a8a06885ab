import { limits } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { AppText, Banner, Button, DeleteButton, Sheet, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { guardStrings } from '../guard-strings';
import { useProfileForm, type ProfileFormOptions } from '../hooks/use-profile-form';
import { emptyDraft, urlProblem, type PoolDraft } from '../rules/pool-draft';
import { poolStrings } from '../strings';
import { PoolFields } from './PoolFields';

interface PoolProfileSheetProps extends ProfileFormOptions {
  onClose: () => void;
}

export function PoolProfileSheet({ onClose, ...options }: PoolProfileSheetProps): ReactElement {
  const { t, locale } = useStrings(poolStrings);
  const online = useOnline();
  const { profile, startFrom } = options;
  const form = useProfileForm(options);
  const { pools } = form.values;
  const replace = (from: number, count: number, ...drafts: PoolDraft[]): void =>
    form.set('pools', [...pools.slice(0, from), ...drafts, ...pools.slice(from + count)]);
  // The field at fault may have scrolled out of sight.
  const hasFieldErrors = Object.keys(form.errors).length > 0;

  return (
    <Sheet title={t(profile ? 'edit' : 'add')} dirty={form.dirty} onClose={onClose}>
      {startFrom && <AppText muted>{guardStrings[locale]('filledFromTrusted')}</AppText>}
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
          onDelete={() => form.remove().then(onClose)}
        />
      )}
    </Sheet>
  );
}
