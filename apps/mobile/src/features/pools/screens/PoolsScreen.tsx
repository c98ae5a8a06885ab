import type { ReactElement } from 'react';
import { LoadingState, Page, TabTitle } from '@/shared/components';

export function PoolsScreen(): ReactElement {
  return (
    <Page header={<TabTitle title="Pools" />}>
      <LoadingState />
    </Page>
  );
}
