import { groupInFours } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { AppText, Button, Card, CopyButton, FormFailure } from '@/shared/components';
import { authenticatorStrings } from '../authenticator-strings';
import { useEnrolmentForm, type Enrolment } from '../hooks/use-authenticator';
import { CodeField } from './CodeField';
import { QrSquare } from './QrSquare';
import { SecretBox } from './SecretBox';

interface EnrolmentStepsProps {
  enrolment: Enrolment;
  onEnrolled: (recoveryCodes: string[]) => void;
}

/** Four groups of four characters to a line. */
const spaced = (key: string): string =>
  (key.match(/.{1,16}/g) ?? []).map(groupInFours).join('\n').replaceAll('-', ' ');

export function EnrolmentSteps({ enrolment, onEnrolled }: EnrolmentStepsProps): ReactElement {
  const { t } = useStrings(authenticatorStrings);
  const form = useEnrolmentForm(enrolment, onEnrolled);
  const openApp = (): Promise<unknown> =>
    Linking.openURL(enrolment.uri).catch(() => showToast(t('noApp'), { failed: true }));
  return (
    <>
      <Card style={styles.step}>
        <AppText role="heading" variant="heading">
          {t('addStep')}
        </AppText>
        <AppText muted>{t('addHow')}</AppText>
        <QrSquare text={enrolment.uri} label={t('qrCode')} />
        <SecretBox text={spaced(enrolment.key)} />
        <View style={styles.ways}>
          <Button
            compact
            variant="secondary"
            icon="open-outline"
            label={t('open')}
            style={styles.way}
            onPress={openApp}
          />
          <View style={styles.way}>
            <CopyButton label={t('copyKey')} text={enrolment.key} />
          </View>
        </View>
      </Card>
      <Card style={styles.step}>
        <AppText role="heading" variant="heading">
          {t('confirmStep')}
        </AppText>
        <CodeField label={t('appCode')} onSubmitEditing={form.submit} {...form.field('code')} />
        <FormFailure form={form} />
        <Button label={t('turnOn')} busy={form.busy} onPress={form.submit} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.md },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
});
