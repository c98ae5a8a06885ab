import { foldText, type Agent } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { AppText, Button, GroupRow, RoundButton, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useBindOffered } from '../hooks/use-bind-offered';
import { bindingStrings } from '../strings';
import { TaskCard } from './TaskCard';

/** An agent may offer thousands: the search reaches the rest. */
const ROWS_SHOWN = 4;

/** The machines that one of the user's agents lists and nobody has bound. */
export function AgentOffer({ agent }: { agent: Agent }): ReactElement | null {
  const { t } = useStrings(bindingStrings);
  const { addOne, addAll } = useBindOffered(agent.id);
  const online = useOnline();
  const [search, setSearch] = useState('');

  const count = agent.offered.length;
  if (count === 0) return null;
  const wanted = foldText(search);
  const matches = agent.offered.filter(({ name, serial }) =>
    foldText(`${name ?? ''} ${serial}`).includes(wanted),
  );
  const disabled = !online || addOne.isPending || addAll.isPending;

  return (
    <TaskCard icon="git-network-outline" title={t('offered', { count })}>
      {(count > ROWS_SHOWN || search !== '') && (
        <TextField
          hideLabel
          kind="search"
          icon="search"
          label={t('searchOffered')}
          placeholder={t('nameOrSerial')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View>
        {matches.slice(0, ROWS_SHOWN).map(({ serial, model, name }) => (
          <GroupRow
            key={serial}
            title={name ?? serial}
            subtitle={name ? `${model} · ${serial}` : model}
            trailing={
              <RoundButton
                icon="add"
                label={t('addNamed', { name: name ?? serial })}
                busy={addOne.isPending && addOne.variables === serial}
                disabled={disabled}
                onPress={() => addOne.mutate(serial)}
              />
            }
          />
        ))}
        {matches.length === 0 && <AppText muted>{t('noMatch')}</AppText>}
        {matches.length > ROWS_SHOWN && (
          <AppText variant="caption" muted>
            {t('andMore', { count: matches.length - ROWS_SHOWN })}
          </AppText>
        )}
      </View>
      {count > 1 && (
        <Button
          label={t('addAll', { count })}
          busy={addAll.isPending}
          disabled={disabled}
          onPress={addAll.mutate}
        />
      )}
    </TaskCard>
  );
}
