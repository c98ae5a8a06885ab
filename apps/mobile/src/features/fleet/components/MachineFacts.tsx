import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { DASH } from '@/lib/format';
import { useStrings } from '@/lib/i18n';
import { GroupRow, RowGroup } from '@/shared/components';
import { detailStrings } from '../detail-strings';
import { useFleetSites } from '../hooks/use-sites';
import { currentReport } from '../rules/figures';
import { SiteRow } from './SiteRow';

export function MachineFacts({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(detailStrings);
  const report = currentReport(machine);
  const site = useFleetSites().find(({ id }) => id === machine.agentId);
  return (
    <RowGroup title={t('about')}>
      <GroupRow title={t('mode')} value={report ? t(machine.mode) : DASH} />
      <GroupRow title={t('activePool')} value={report?.pool?.url ?? DASH} />
      {report?.pool?.worker ? <GroupRow title={t('worker')} value={report.pool.worker} /> : null}
      <GroupRow title={t('model')} value={machine.model} />
      <GroupRow title={t('serial')} value={machine.serial} />
      <GroupRow title={t('firmware')} value={machine.firmware ?? DASH} />
      <GroupRow title={t('address')} value={machine.address ?? DASH} />
      {site && <SiteRow site={site} />}
    </RowGroup>
  );
}
