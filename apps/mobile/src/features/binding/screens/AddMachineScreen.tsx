import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function AddMachineScreen(): ReactElement {
  return (
    <Page header={<TopBar title="AddMachine" />}>
      <LoadingState />
    </Page>
  );
}
