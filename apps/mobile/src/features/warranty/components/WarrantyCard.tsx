import type { WarrantyRecord } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { DASH } from '@/lib/format';
import { useStrings } from '@/lib/i18n';
import { Banner, GroupRow, Pill, RowGroup } from '@/shared/components';
import { warrantyStrings } from '../strings';

const statusTones = { active: 'good', expired: 'danger', unknown: 'neutral' } as const;

export function WarrantyCard({ record }: { record: WarrantyRecord }): ReactElement {
  const { t, format } = useStrings(warrantyStrings);
  const { status, fetchedAt } = record;
  const date = `${format.date(fetchedAt)}, ${format.clock(fetchedAt)}`;
  return (
    <>
      {record.stale && <Banner tone="warning" icon="time" message={t('stale', { date })} />}
      <RowGroup>
        <GroupRow
          icon="shield-checkmark-outline"
          title={t('status')}
          value={<Pill label={t(status)} tone={statusTones[status]} />}
        />
        <GroupRow icon="hardware-chip-outline" title={t('model')} value={record.model ?? DASH} />
        <GroupRow
          icon="cube-outline"
          title={t('shipDate')}
          value={format.calendarDay(record.shipDate)}
        />
        <GroupRow
          icon="calendar-outline"
          title={t(status === 'expired' ? 'warrantyEnded' : 'warrantyEnd')}
          value={format.calendarDay(record.warrantyEnd)}
        />
      </RowGroup>
      {status === 'unknown' && <Banner tone="neutral" message={t('noRecord')} />}
    </>
  );
}
