import type { DeviceSession } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { placeName } from '@/lib/place-name';
import { showToast } from '@/lib/toast';
import {
  Button,
  ConfirmSheet,
  GroupRow,
  LocationCredit,
  QueryView,
  RequestFailure,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { SignedInDevice } from '../components/SignedInDevice';
import { SignOutSheet } from '../components/SignOutSheet';
import { useDeviceSessions } from '../hooks/use-device-sessions';
import { accountStrings } from '../strings';

export function SessionListScreen(): ReactElement {
  const { t, locale } = useStrings(accountStrings);
  const online = useOnline();
  const { query, endOther, endAll } = useDeviceSessions();
  const [ending, setEnding] = useState<DeviceSession | null>(null);
  const [endingAll, setEndingAll] = useState(false);
  return (
    <ScrollPage
      header={<TopBar title={t('sessions')} />}
      footer={
        <Button
          variant="danger"
          label={t('signOutAll')}
          disabled={!online}
          onPress={() => setEndingAll(true)}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(sessions) => (
          <>
            <RequestFailure error={query.error} />
            {sessions.map((session) => (
              <SignedInDevice
                key={session.id}
                session={session}
                onSignOut={online || session.current ? () => setEnding(session) : undefined}
              />
            ))}
            <LocationCredit />
          </>
        )}
      </QueryView>
      {ending?.current && <SignOutSheet onClose={() => setEnding(null)} />}
      {ending && !ending.current && (
        <ConfirmSheet
          danger
          title={t('endSessionTitle')}
          message={t('endSessionMessage')}
          confirmLabel={t('signOut')}
          onConfirm={() => endOther(ending.id).then(() => showToast(t('sessionEnded')))}
          onClose={() => setEnding(null)}
        >
          <GroupRow
            icon="phone-portrait-outline"
            title={ending.deviceLabel}
            subtitle={placeName(ending.location, locale)}
          />
        </ConfirmSheet>
      )}
      {endingAll && (
        <ConfirmSheet
          danger
          title={t('signOutAllTitle')}
          message={t('signOutAllMessage')}
          confirmLabel={t('signOutAll')}
          onConfirm={endAll}
          onClose={() => setEndingAll(false)}
        />
      )}
    </ScrollPage>
  );
}
