import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function SessionListScreen(): ReactElement {
  return (
    <Page header={<TopBar title="SessionList" />}>
      <LoadingState />
    </Page>
  );
}
