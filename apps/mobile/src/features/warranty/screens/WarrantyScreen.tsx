import { errorCatalog } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { space } from '@/lib/theme';
import {
  AppText,
  Banner,
  Button,
  Card,
  RequestFailure,
  ScrollPage,
  TextField,
  TopBar,
} from '@/shared/components';
import { WarrantyCard } from '../components/WarrantyCard';
import { useWarranty } from '../hooks/use-warranty';
import { warrantyStrings } from '../strings';

export function WarrantyScreen({ route }: RouteProps<'Warranty'>): ReactElement {
  const { t, locale } = useStrings(warrantyStrings);
  const { form, result, unavailable } = useWarranty(route.params?.serial);
  const error = result?.error ?? null;
  return (
    <ScrollPage header={<TopBar title={t('title')} />}>
      <Card style={styles.form}>
        <TextField
          label={t('serial')}
          kind="capitals"
          returnKeyType="search"
          onSubmitEditing={form.submit}
          {...form.field('serial')}
        />
        <Button label={t('lookUp')} busy={result?.isFetching} onPress={form.submit} />
      </Card>
      {unavailable ? (
        <Banner message={errorCatalog.unavailable[locale]} />
      ) : (
        <RequestFailure error={error} />
      )}
      {!error && result?.data && <WarrantyCard record={result.data} />}
      <AppText variant="caption" muted centered>
        {t('source')}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
