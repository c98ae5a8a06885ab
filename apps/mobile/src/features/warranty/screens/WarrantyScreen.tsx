import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function WarrantyScreen(): ReactElement {
  return (
    <Page header={<TopBar title="Warranty" />}>
      <LoadingState />
    </Page>
  );
}
