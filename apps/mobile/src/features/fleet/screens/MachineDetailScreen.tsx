import { displayNameOf } from '@rigdeck/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { AgentTroubleBanners } from '@/features/binding/components/AgentTroubleBanners';
import { JustBoundOffers } from '@/features/binding/components/JustBoundOffers';
import { CommandStatus } from '@/features/commands/components/CommandStatus';
import { HoldBanner } from '@/features/commands/components/HoldBanner';
import { HoldCard } from '@/features/commands/components/HoldCard';
import { MachineActions } from '@/features/commands/components/MachineActions';
import { NextSwitchRow } from '@/features/schedules/components/NextSwitchRow';
import { ForeignPoolCard } from '@/features/pools/components/ForeignPool';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { space } from '@/lib/theme';
import { EmptyState, LoadingState, ScrollPage, TopBar } from '@/shared/components';
import { useFleet, useMachine } from '@/stores/fleet';
import { StaleBanner } from '../components/Freshness';
import { HistoryCard } from '../components/HistoryCard';
import { MachineFacts } from '../components/MachineFacts';
import { MachineFigures } from '../components/MachineFigures';
import { MachineHero } from '../components/MachineHero';
import { MachineLinks } from '../components/MachineLinks';
import { RatedPowerRow } from '../components/RatedPowerRow';
import { SensorsCard } from '../components/SensorsCard';
import { detailStrings } from '../detail-strings';
import { useRefreshAll } from '../hooks/use-live-fleet';
import { currentReport } from '../rules/figures';
import { machineLines } from '../rules/series';

/** Only a list from the server can show that a machine is gone. */
function MissingMachine(): ReactElement {
  const { t } = useStrings(detailStrings);
  const navigation = useNavigation();
  const confirmed = useFleet((fleet) => fleet.confirmed);
  const failed = useFleet((fleet) => fleet.failure !== null);
  if (!confirmed && !failed) return <LoadingState />;
  const reason = confirmed ? 'gone' : 'notSaved';
  return (
    <EmptyState
      icon={confirmed ? 'unlink-outline' : 'cloud-offline-outline'}
      title={t(reason)}
      message={t(`${reason}Hint`)}
      action={{
        label: t('backToFleet'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Fleet' }, { pop: true }),
      }}
    />
  );
}

export function MachineDetailScreen({ route }: RouteProps<'MachineDetail'>): ReactElement {
  const machine = useMachine(route.params.machineId);
  const report = machine ? currentReport(machine) : null;
  const maxTempC = useMaxTempC();
  const refreshAll = useRefreshAll();
  const header = (
    <>
      <TopBar title={machine && displayNameOf(machine)} />
      <View style={styles.banner}>
        <StaleBanner whileUpdating />
      </View>
    </>
  );
  return (
    <ScrollPage header={header} onRefresh={refreshAll}>
      {machine ? (
        <>
          <ForeignPoolCard machine={machine} />
          <AgentTroubleBanners agentId={machine.agentId} />
          <JustBoundOffers machine={machine} />
          <HoldBanner machine={machine} />
          <MachineHero machine={machine} />
          <CommandStatus machine={machine} />
          <MachineActions machine={machine} />
          <MachineFigures machine={machine} />
          <RatedPowerRow machine={machine} />
          <HoldCard machine={machine}>
            <NextSwitchRow machine={machine} />
          </HoldCard>
          <HistoryCard
            subject={{ machineId: machine.id }}
            lines={machineLines(machine.latest, maxTempC)}
          />
          {report && <SensorsCard report={report} />}
          <MachineFacts machine={machine} />
          <MachineLinks machine={machine} />
        </>
      ) : (
        <MissingMachine />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.edge } });
