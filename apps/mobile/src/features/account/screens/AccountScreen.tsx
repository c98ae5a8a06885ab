import type { ReactElement } from 'react';
import { LoadingState, Page, TabTitle } from '@/shared/components';

export function AccountScreen(): ReactElement {
  return (
    <Page header={<TabTitle title="Account" />}>
      <LoadingState />
    </Page>
  );
}
