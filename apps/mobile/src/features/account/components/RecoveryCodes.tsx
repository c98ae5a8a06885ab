import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  CopyButton,
  LeaveGuard,
} from '@/shared/components';
import { authenticatorStrings } from '../authenticator-strings';
import { SecretBox } from './SecretBox';

export function RecoveryCodes({
  codes,
  onSaved,
}: {
  codes: string[];
  onSaved: () => void;
}): ReactElement {
  const { t } = useStrings(authenticatorStrings);
  const [leaving, setLeaving] = useState(false);
  const text = codes.join('\n');
  return (
    <>
      <Card style={styles.card}>
        <AppText variant="section">{t('saveTitle')}</AppText>
        <AppText muted>{t('saveMessage')}</AppText>
        <Banner tone="warning" message={t('shownOnce')} />
        <SecretBox text={text} />
        <CopyButton label={t('copyCodes')} text={text} />
      </Card>
      <Button label={t('saved')} onPress={onSaved} />
      <LeaveGuard dirty onStepBack={() => setLeaving(true)} />
      {leaving && (
        <ConfirmSheet
          title={t('saveTitle')}
          message={t('shownOnce')}
          confirmLabel={t('saved')}
          onConfirm={onSaved}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
