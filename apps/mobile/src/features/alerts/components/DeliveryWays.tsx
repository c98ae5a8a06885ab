import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { GroupRow, Pill, RowGroup } from '@/shared/components';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { useSession } from '@/stores/session';
import { needsBackgroundCheck, useClosedAppReach } from '../hooks/use-closed-app-reach';
import { useDeviceNote } from '../hooks/use-device-note';
import { usePermission } from '../hooks/use-permission';
import { settingsStrings } from '../settings-strings';

const verdictTones = { on: 'good', delayed: 'warning', off: 'neutral' } as const;

const verdicts = {
  asNotification: 'on',
  asToast: 'on',
  mailed: 'on',
  noGateway: 'delayed',
  noPushToken: 'delayed',
  checked: 'on',
  notAllowed: 'off',
  notInBrowser: 'off',
  neverChecked: 'off',
  notMailed: 'off',
} as const;

const whileOpen = {
  granted: 'asNotification',
  askable: 'notAllowed',
  blocked: 'notAllowed',
  browser: 'asToast',
} as const;

/** Which ways of being told work on this server and this phone. */
export function DeliveryWays(): ReactElement {
  const { t, format } = useStrings(settingsStrings);
  const email = useSession(({ account }) => account?.email ?? '');
  const permission = usePermission();
  const whileClosed = useClosedAppReach();
  const mail = useServerInfo()?.mail;
  const lastCheckAt = useDeviceNote('lastCheckAt');
  const when = lastCheckAt ? format.dateTime(lastCheckAt) : '';
  const ways = [
    { name: 'whileOpen', how: permission && whileOpen[permission] },
    { name: 'whileClosed', how: whileClosed },
    {
      name: 'backgroundCheck',
      how: needsBackgroundCheck(whileClosed) && (lastCheckAt ? 'checked' : 'neverChecked'),
    },
    { name: 'byMail', how: mail && (mail === 'smtp' ? 'mailed' : 'notMailed') },
  ] as const;
  return (
    <RowGroup title={t('ways')}>
      {ways.map(
        ({ name, how }) =>
          how && (
            <GroupRow
              key={name}
              title={t(name)}
              subtitle={t(how, { email, when })}
              trailing={<Pill label={t(verdicts[how])} tone={verdictTones[verdicts[how]]} />}
            />
          ),
      )}
    </RowGroup>
  );
}
