import type { ReactElement } from 'react';
import { LoadingState, Page, TabTitle } from '@/shared/components';

export function DashboardScreen(): ReactElement {
  return (
    <Page header={<TabTitle title="Dashboard" />}>
      <LoadingState />
    </Page>
  );
}
