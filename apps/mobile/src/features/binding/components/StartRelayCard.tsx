import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, fonts, radius, space } from '@/lib/theme';
import { AppText, Banner, Button, LoadingState } from '@/shared/components';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { showToast } from '@/stores/toast';
import { agentCommand, servesOnlyItself } from '../services/agent-command';
import { bindingStrings } from '../strings';
import { TaskCard } from './TaskCard';

export function StartRelayCard(): ReactElement {
  const { t } = useStrings(bindingStrings);
  const info = useServerInfo();
  const placeholder = t('addressPlaceholder');

  const copy = async (command: string): Promise<void> => {
    const copied = await setStringAsync(command);
    showToast(t(copied ? 'copied' : 'copyFailed'), { failed: !copied });
  };

  return (
    <TaskCard icon="terminal-outline" title={t('relayTask')}>
      <AppText muted>{t('relayHow', { placeholder })}</AppText>
      {info ? (
        <>
          <View style={styles.terminal}>
            <AppText selectable color={colors.card} style={styles.command}>
              {agentCommand(info, placeholder)}
            </AppText>
          </View>
          <Button
            compact
            variant="secondary"
            icon="copy-outline"
            label={t('copy')}
            onPress={() => copy(agentCommand(info, placeholder))}
          />
          {info.privateCa && (
            <AppText variant="caption" muted>
              {t('caHow')}
            </AppText>
          )}
          {servesOnlyItself(info) && <Banner tone="accent" message={t('localOnly')} />}
        </>
      ) : (
        <LoadingState />
      )}
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  terminal: { padding: space.lg, borderRadius: radius.tile, backgroundColor: colors.ink },
  command: { fontFamily: fonts.code, fontSize: 13 },
});
