import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import {
  Banner,
  Button,
  EmptyState,
  GroupRow,
  IconTile,
  QueryView,
  RequestFailure,
  RowGroup,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { authenticatorStrings } from '../authenticator-strings';
import { AuthenticatorRemovalSheet } from '../components/AuthenticatorRemovalSheet';
import { EnrolmentSteps } from '../components/EnrolmentSteps';
import { RecoveryCodes } from '../components/RecoveryCodes';
import { useAuthenticatorStatus, useEnrolmentStart } from '../hooks/use-authenticator';

const FEW_CODES = 3;

function Enrolled({ since, codesLeft }: { since: string; codesLeft: number }): ReactElement {
  const { t, format } = useStrings(authenticatorStrings);
  const online = useOnline();
  const [removing, setRemoving] = useState(false);
  return (
    <>
      <EmptyState
        art={<IconTile name="shield-checkmark" tone="good" size={72} />}
        title={t('onTitle')}
        message={t('onMessage')}
      />
      <RowGroup>
        <GroupRow icon="calendar-outline" title={t('enrolledOn')} value={format.date(since)} />
        <GroupRow icon="document-text-outline" title={t('codesLeft')} value={String(codesLeft)} />
      </RowGroup>
      {codesLeft <= FEW_CODES && <Banner tone="warning" message={t('fewLeft')} />}
      <Button
        variant="danger"
        label={t('remove')}
        disabled={!online}
        onPress={() => setRemoving(true)}
      />
      {removing && <AuthenticatorRemovalSheet onClose={() => setRemoving(false)} />}
    </>
  );
}

function StatusOrEnrolment({
  onEnrolled,
}: {
  onEnrolled: (recoveryCodes: string[]) => void;
}): ReactElement {
  const { t } = useStrings(authenticatorStrings);
  const online = useOnline();
  const status = useAuthenticatorStatus();
  const start = useEnrolmentStart();
  if (start.data) return <EnrolmentSteps enrolment={start.data} onEnrolled={onEnrolled} />;
  return (
    <QueryView query={status}>
      {({ enrolledAt, recoveryCodesLeft }) =>
        enrolledAt ? (
          <Enrolled since={enrolledAt} codesLeft={recoveryCodesLeft} />
        ) : (
          <>
            <EmptyState icon="shield-outline" title={t('offTitle')} message={t('offMessage')} />
            <RequestFailure error={start.error} />
            <Button
              label={t('setUp')}
              busy={start.isPending}
              disabled={!online}
              onPress={start.mutate}
            />
          </>
        )
      }
    </QueryView>
  );
}

export function AuthenticatorScreen(): ReactElement {
  const { t } = useStrings(authenticatorStrings);
  const [codes, setCodes] = useState<string[] | null>(null);
  return (
    // The key makes the recovery codes start at the top.
    <ScrollPage key={codes ? 'codes' : 'status'} header={<TopBar title={t('title')} />}>
      {codes ? (
        <RecoveryCodes codes={codes} onSaved={() => setCodes(null)} />
      ) : (
        <StatusOrEnrolment onEnrolled={setCodes} />
      )}
    </ScrollPage>
  );
}
