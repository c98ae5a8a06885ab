import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import {
  Button,
  EmptyState,
  LocationCredit,
  QueryView,
  RequestFailure,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { NewTokenSheet } from '../components/NewTokenSheet';
import { TokenCard } from '../components/TokenCard';
import { useApiTokens } from '../hooks/use-api-tokens';
import { tokenStrings } from '../token-strings';

export function ApiTokensScreen(): ReactElement {
  const { t } = useStrings(tokenStrings);
  const online = useOnline();
  const { query, approve, revoke } = useApiTokens();
  const [adding, setAdding] = useState(false);
  return (
    <ScrollPage
      header={<TopBar title={t('title')} />}
      footer={
        <Button icon="add" label={t('add')} disabled={!online} onPress={() => setAdding(true)} />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(tokens) =>
          tokens.length === 0 ? (
            <EmptyState
              icon="code-slash-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <>
              <RequestFailure error={query.error} />
              {tokens.map((token) => (
                <TokenCard
                  key={token.id}
                  token={token}
                  disabled={!online}
                  onApprove={(region) => approve(token.id, region)}
                  onRevoke={() => revoke(token.id)}
                />
              ))}
              <LocationCredit />
            </>
          )
        }
      </QueryView>
      {adding && <NewTokenSheet onClose={() => setAdding(false)} />}
    </ScrollPage>
  );
}
