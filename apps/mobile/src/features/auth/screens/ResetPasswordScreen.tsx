import type { ReactElement } from 'react';
import { LoadingState, Page, TopBar } from '@/shared/components';

export function ResetPasswordScreen(): ReactElement {
  return (
    <Page header={<TopBar title="ResetPassword" />}>
      <LoadingState />
    </Page>
  );
}
