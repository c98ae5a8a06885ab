import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { AppText, Card, QueryView } from '@/shared/components';
import { useDay } from '../hooks/use-history';
import { fleetStrings } from '../strings';
import { DayChart } from './HistoryChart';

export function MachineDayCard({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(fleetStrings);
  const day = useDay(machine.id);
  const maxTempC = useMaxTempC();
  // The line follows the chips where boards have no sensor, and so does its limit.
  const chipLimitC = machine.latest?.tempsC.length === 0 ? machine.latest.chipLimitC : null;
  return (
    <Card>
      <AppText variant="section">{t('lastDay')}</AppText>
      <QueryView query={day}>
        {(history) =>
          history.points.length > 0 ? (
            <DayChart history={history} limitC={chipLimitC ?? maxTempC} />
          ) : (
            <AppText muted>{t('noReadings')}</AppText>
          )
        }
      </QueryView>
    </Card>
  );
}
