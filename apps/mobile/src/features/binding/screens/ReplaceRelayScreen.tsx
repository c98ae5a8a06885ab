import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function ReplaceRelayScreen(): ReactElement {
  return (
    <Page header={<TopBar title="ReplaceRelay" />}>
      <LoadingState />
    </Page>
  );
}
