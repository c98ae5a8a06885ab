import type { Schedule } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { reasonStrings } from '@/features/commands/reason-strings';
import { obstacleTo } from '@/features/commands/rules/orders';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import {
  Banner,
  Button,
  EmptyState,
  OfflineNotice,
  QueryView,
  RowGroup,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useMachine } from '@/stores/fleet';
import { ScheduleRow } from '../components/ScheduleRow';
import { ScheduleSheet } from '../components/ScheduleSheet';
import { useSchedules } from '../hooks/use-schedules';
import { scheduleStrings } from '../strings';

export function SchedulesScreen({ route }: RouteProps<'Schedules'>): ReactElement {
  const { machineId } = route.params;
  const { t, locale } = useStrings(scheduleStrings);
  const online = useOnline();
  const machine = useMachine(machineId);
  const query = useSchedules(machineId);
  const [editing, setEditing] = useState<{ schedule?: Schedule } | null>(null);
  const obstacle = machine && obstacleTo(machine, 'setMode');
  return (
    <ScrollPage
      header={<TopBar title={t('title')} subject={machine?.name} />}
      footer={
        <Button
          icon="add"
          label={t('add')}
          disabled={!online || Boolean(obstacle)}
          onPress={() => setEditing({})}
        />
      }
    >
      <OfflineNotice />
      <Banner tone="warning" message={obstacle && reasonStrings[locale](obstacle)} />
      <QueryView query={query}>
        {(schedules) =>
          schedules.length === 0 ? (
            <EmptyState icon="calendar-outline" title={t('empty')} message={t('emptyMessage')} />
          ) : (
            <RowGroup>
              {schedules.map((schedule) => (
                <ScheduleRow
                  key={schedule.id}
                  schedule={schedule}
                  onEdit={() => setEditing({ schedule })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {editing && (
        <ScheduleSheet machineId={machineId} {...editing} onClose={() => setEditing(null)} />
      )}
    </ScrollPage>
  );
}
