import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/shared/components';
import type { FleetListState } from '../hooks/use-fleet-list';
import { useShownTotals } from '../hooks/use-shown-totals';
import type { ChartLine } from '../rules/series';
import { CompactDayCard, FleetDayCard } from './FleetDayCard';
import { FleetHero } from './FleetHero';
import { HistoryCard } from './HistoryCard';
import { SiteRow } from './SiteRow';

const lines: ChartLine[] = [
  { measure: 'hashrateThs' },
  { measure: 'powerW' },
  { measure: 'tempC' },
];

export function FleetTotals({
  list,
  compact,
}: {
  list: FleetListState;
  compact: boolean;
}): ReactElement {
  const totals = useShownTotals(list);
  const [isHistoryOpen, setHistoryOpen] = useState(false);
  const card = {
    list,
    totals,
    isHistoryOpen,
    onToggleHistory: () => setHistoryOpen(!isHistoryOpen),
  };
  return (
    <>
      {compact ? (
        <CompactDayCard {...card} />
      ) : (
        <View>
          <FleetHero totals={totals} />
          <FleetDayCard {...card} />
        </View>
      )}
      {isHistoryOpen && <HistoryCard subject={{ agentId: list.site?.id }} lines={lines} />}
      {isHistoryOpen && list.site && (
        <RowGroup>
          <SiteRow site={list.site} />
        </RowGroup>
      )}
    </>
  );
}
