import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function ActivityScreen(): ReactElement {
  return (
    <Page header={<TopBar title="Activity" />}>
      <LoadingState />
    </Page>
  );
}
