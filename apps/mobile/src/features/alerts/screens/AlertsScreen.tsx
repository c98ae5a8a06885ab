import type { ReactElement } from 'react';
import { LoadingState, Page, TabTitle } from '@/shared/components';

export function AlertsScreen(): ReactElement {
  return (
    <Page header={<TabTitle title="Alerts" />}>
      <LoadingState />
    </Page>
  );
}
