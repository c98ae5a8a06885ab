import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function AlertSettingsScreen(): ReactElement {
  return (
    <Page header={<TopBar title="AlertSettings" />}>
      <LoadingState />
    </Page>
  );
}
