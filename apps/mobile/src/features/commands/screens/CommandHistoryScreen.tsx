import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function CommandHistoryScreen(): ReactElement {
  return (
    <Page header={<TopBar title="CommandHistory" />}>
      <LoadingState />
    </Page>
  );
}
