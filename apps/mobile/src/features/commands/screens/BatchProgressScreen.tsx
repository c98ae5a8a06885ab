import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function BatchProgressScreen(): ReactElement {
  return (
    <Page header={<TopBar title="BatchProgress" />}>
      <LoadingState />
    </Page>
  );
}
