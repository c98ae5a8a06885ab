import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function VerifyScreen(): ReactElement {
  return (
    <Page header={<TopBar title="Verify" />}>
      <LoadingState />
    </Page>
  );
}
