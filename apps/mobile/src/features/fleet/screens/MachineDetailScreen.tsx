import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function MachineDetailScreen(): ReactElement {
  return (
    <Page header={<TopBar title="MachineDetail" />}>
      <LoadingState />
    </Page>
  );
}
