import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { GroupRow, Pill, RowGroup } from '@/shared/components';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { useSession } from '@/stores/session';
import { usePermission } from '../services/permission';
import { useClosedAppReach } from '../hooks/use-closed-app-reach';
import { alertStrings } from '../strings';

const verdictTones = { on: 'good', delayed: 'warning', off: 'neutral' } as const;

const verdicts = {
  asNotification: 'on',
  asToast: 'on',
  mailed: 'on',
  byChecking: 'delayed',
  notAllowed: 'off',
  notInBrowser: 'off',
  cannotCheck: 'off',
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
  const { t } = useStrings(alertStrings);
  const email = useSession(({ account }) => account?.email ?? '');
  const permission = usePermission();
  const whileClosed = useClosedAppReach();
  const mail = useServerInfo()?.mail;
  const ways = [
    { name: 'whileOpen', how: permission && whileOpen[permission] },
    { name: 'whileClosed', how: whileClosed },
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
              subtitle={t(how, { email })}
              trailing={<Pill label={t(verdicts[how])} tone={verdictTones[verdicts[how]]} />}
            />
          ),
      )}
    </RowGroup>
  );
}
