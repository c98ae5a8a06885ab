import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
import { Button } from '@/shared/components';
import { commandStrings } from '../strings';

/** Fetches a history's next page, if it has one. */
export function OlderButton({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useStrings(commandStrings);
  if (!query.hasNextPage) return null;
  return (
    <Button
      compact
      variant="secondary"
      label={t('showOlder')}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
      style={styles.older}
    />
  );
}

const styles = StyleSheet.create({ older: { alignSelf: 'center', marginTop: space.lg } });
