import { parsePoolUrl } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, sizes, space } from '@/lib/theme';
import { AppText, Banner, Button, Chip, RoundButton, TextField } from '@/shared/components';
import {
  addressPoolName,
  beginsWithAddress,
  completedUrl,
  keepsPassword,
  poolTemplates,
  urlProblem,
  type PoolDraft,
} from '../rules/pool-draft';
import { poolStrings } from '../strings';

interface PoolFieldsProps {
  /** 0 is the main pool. */
  priority: number;
  draft: PoolDraft;
  errorOf: (field: keyof PoolDraft) => string | undefined;
  onChange: (draft: PoolDraft) => void;
  onMoveUp: () => void;
  /** Left out for the only pool. */
  onRemove: (() => void) | undefined;
}

export function PoolFields({
  priority,
  draft,
  errorOf,
  onChange,
  onMoveUp,
  onRemove,
}: PoolFieldsProps): ReactElement {
  const { t, locale } = useStrings(poolStrings);
  const pool = priority === 0 ? t('mainPool') : t('backupPool', { number: priority });
  const address = parsePoolUrl(draft.url.trim());
  const completed = completedUrl(draft.url);
  const savedPassword = keepsPassword(draft) ? 'passwordKept' : 'passwordDropped';
  const addressPool = addressPoolName(draft.url);
  const usualHint = priority === 0 ? t('workerHint') : undefined;
  const setUrl = (url: string): void => onChange({ ...draft, url });
  return (
    <View role="group" aria-label={pool} style={styles.pool}>
      <View style={styles.head}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {pool}
        </AppText>
        {priority > 0 && (
          <RoundButton
            variant="plain"
            icon="arrow-up"
            label={t('moveUp', { pool })}
            onPress={onMoveUp}
          />
        )}
        {onRemove && (
          <RoundButton
            variant="plain"
            icon="trash-outline"
            label={t('removePool', { pool })}
            onPress={onRemove}
          />
        )}
      </View>
      <TextField
        kind="url"
        label={t('url')}
        placeholder="stratum+tcp://"
        value={draft.url}
        onChangeText={setUrl}
        error={urlProblem(draft.url, locale) ?? errorOf('url')}
        hint={address ? t(address.encrypted ? 'encrypted' : 'unencrypted') : undefined}
      />
      {completed && (
        <Button
          compact
          variant="secondary"
          label={t('usePrefix', { url: completed })}
          onPress={() => setUrl(completed)}
        />
      )}
      {!draft.url && (
        <View>
          <AppText variant="caption" muted style={styles.inset}>
            {t('templates')}
          </AppText>
          <View style={styles.templates}>
            {poolTemplates.map(({ name, url }) => (
              <Chip key={name} label={name} selected={false} onPress={() => setUrl(url)} />
            ))}
          </View>
        </View>
      )}
      <TextField
        kind="verbatim"
        autoComplete="off"
        label={t('worker')}
        placeholder={t(addressPool ? 'addressExample' : 'workerExample')}
        hint={addressPool ? t('paysToAddress', { name: addressPool }) : usualHint}
        value={draft.worker}
        onChangeText={(worker) => onChange({ ...draft, worker })}
        error={errorOf('worker')}
      />
      {addressPool && draft.worker !== '' && !beginsWithAddress(draft.worker) && (
        <Banner tone="warning" message={t('noAddress')} />
      )}
      {/* Not a password field: autofill would offer the account's password, which a pool would then get. */}
      <TextField
        kind="verbatim"
        autoComplete="off"
        label={t('password')}
        hint={t(draft.passwordSavedFor ? savedPassword : 'passwordHint')}
        value={draft.password}
        onChangeText={(password) => onChange({ ...draft, password })}
        error={errorOf('password')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pool: { gap: space.md, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
  head: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -space.sm,
  },
  title: { flex: 1, paddingHorizontal: space.xs },
  inset: { paddingHorizontal: space.xs },
  templates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
