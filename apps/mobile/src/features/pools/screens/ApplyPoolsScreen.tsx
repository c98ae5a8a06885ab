import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function ApplyPoolsScreen(): ReactElement {
  return (
    <Page header={<TopBar title="ApplyPools" />}>
      <LoadingState />
    </Page>
  );
}
