import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { GroupRow, Pill, QueryView, RowGroup } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { destinationStrings } from '../destination-strings';
import { useDestinations } from '../hooks/use-destinations';
import { healthOf } from '../rules/destination-health';
import { DestinationSheet } from './DestinationSheet';
import { NewDestinationSheet } from './NewDestinationSheet';

/** The account's destinations, with adding, testing and removing them. */
export function DestinationList(): ReactElement {
  const { t, locale } = useStrings(destinationStrings);
  const online = useOnline();
  const query = useDestinations();
  // A destination's id, or "new".
  const [open, setOpen] = useState<string>();
  const opened = query.data?.find(({ id }) => id === open);
  const close = (): void => setOpen(undefined);
  return (
    <>
      <QueryView query={query}>
        {(destinations) => (
          <RowGroup title={t('title')}>
            {destinations.map((destination) => {
              const { id, host, format, minSeverity } = destination;
              const { tone, label } = healthOf(destination, locale);
              return (
                <GroupRow
                  key={id}
                  icon="paper-plane-outline"
                  title={host}
                  subtitle={`${t(format)} · ${t(minSeverity)}`}
                  value={<Pill tone={tone} label={label} />}
                  onPress={() => setOpen(id)}
                />
              );
            })}
            <GroupRow
              icon="add"
              title={t('add')}
              subtitle={destinations.length === 0 ? t('addHint') : undefined}
              disabled={!online}
              onPress={() => setOpen('new')}
            />
          </RowGroup>
        )}
      </QueryView>
      {open === 'new' && <NewDestinationSheet onAdded={setOpen} onClose={close} />}
      {opened && <DestinationSheet destination={opened} onClose={close} />}
    </>
  );
}
