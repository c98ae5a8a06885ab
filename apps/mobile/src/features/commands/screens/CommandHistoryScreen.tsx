import { useNavigation } from '@react-navigation/native';
import { type Command, displayNameOf } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { space } from '@/lib/theme';
import {
  AppText,
  Button,
  EmptyState,
  LiveList,
  Page,
  QueryView,
  TopBar,
} from '@/shared/components';
import { useMachine } from '@/stores/fleet';
import { CardRow } from '../components/CardRow';
import { OlderButton } from '../components/OlderButton';
import { ProgressLine } from '../components/ProgressLine';
import { useCommandHistory } from '../hooks/use-commands';
import { nameOfOrder } from '../rules/orders';
import { wordAsker, wordProgress } from '../rules/wording';
import { commandStrings } from '../strings';

function HistoryLine({ command }: { command: Command }): ReactElement {
  const { t, locale, format } = useStrings(commandStrings);
  const navigation = useNavigation();
  const { batchId, createdAt } = command;
  const asker = wordAsker(command, locale);
  return (
    <ProgressLine
      title={t(nameOfOrder(command))}
      aside={format.dateTime(createdAt)}
      {...wordProgress(command, locale)}
    >
      <AppText variant="caption">{t('askedBy', { asker })}</AppText>
      {batchId && (
        <Button
          variant="plain"
          label={t('openBatch')}
          style={styles.link}
          onPress={() => navigation.navigate('BatchProgress', { batchId })}
        />
      )}
    </ProgressLine>
  );
}

export function CommandHistoryScreen({ route }: RouteProps<'CommandHistory'>): ReactElement {
  const { t } = useStrings(commandStrings);
  const { machineId } = route.params;
  const machine = useMachine(machineId);
  const { commands, query } = useCommandHistory(machineId);
  return (
    <Page header={<TopBar title={t('history')} subject={machine && displayNameOf(machine)} />}>
      <QueryView query={query}>
        {() =>
          commands.length === 0 ? (
            <EmptyState
              icon="time-outline"
              title={t('historyEmpty')}
              message={t('historyEmptyMessage')}
            />
          ) : (
            <LiveList
              data={commands}
              keyExtractor={({ id }) => id}
              contentContainerStyle={styles.list}
              ListFooterComponent={<OlderButton query={query} />}
              renderItem={({ item, index }) => (
                <CardRow index={index} count={commands.length}>
                  <HistoryLine command={item} />
                </CardRow>
              )}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.xl },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
