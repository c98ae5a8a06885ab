import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function RequestResetScreen(): ReactElement {
  return (
    <Page header={<TopBar title="RequestReset" />}>
      <LoadingState />
    </Page>
  );
}
