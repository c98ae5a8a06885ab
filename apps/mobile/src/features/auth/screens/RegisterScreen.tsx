import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function RegisterScreen(): ReactElement {
  return (
    <Page header={<TopBar title="Register" />}>
      <LoadingState />
    </Page>
  );
}
