import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function SchedulesScreen(): ReactElement {
  return (
    <Page header={<TopBar title="Schedules" />}>
      <LoadingState />
    </Page>
  );
}
