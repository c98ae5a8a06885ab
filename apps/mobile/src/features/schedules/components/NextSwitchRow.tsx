import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { DASH } from '@/lib/format';
import { useStrings } from '@/lib/i18n';
import { GroupRow } from '@/shared/components';
import { useNextSwitch } from '../hooks/use-schedules';
import { wordRule } from '../rules/wording';
import { scheduleStrings } from '../strings';

/** What will next wake the machine or put it to sleep. */
export function NextSwitchRow({ machine }: { machine: Machine }): ReactElement {
  const { t, locale, format } = useStrings(scheduleStrings);
  const next = useNextSwitch(machine);
  if (next === undefined)
    return <GroupRow icon="alarm-outline" title={t('nextSwitch')} value={DASH} />;
  if (next === null) return <GroupRow icon="alarm-outline" title={t(`${machine.mode}Stays`)} />;
  return (
    <GroupRow
      icon="alarm-outline"
      title={t(`${next.mode}Next`, { when: format.dateTime(next.at) })}
      subtitle={next.rule ? wordRule(next.rule, locale) : t('byHoldEnd')}
    />
  );
}
