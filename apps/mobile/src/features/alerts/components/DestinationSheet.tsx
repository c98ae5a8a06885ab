import { severitySchema, type Destination } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import {
  Banner,
  Button,
  ChipChoice,
  DeleteButton,
  RequestFailure,
  Sheet,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { destinationStrings } from '../destination-strings';
import { useDestinationActions } from '../hooks/use-destinations';
import { healthOf } from '../rules/destination-health';

interface DestinationSheetProps {
  destination: Destination;
  onClose: () => void;
}

export function DestinationSheet({ destination, onClose }: DestinationSheetProps): ReactElement {
  const { t, locale } = useStrings(destinationStrings);
  const online = useOnline();
  const { id, host, minSeverity } = destination;
  const { test, setSeverity, remove } = useDestinationActions(id);
  const { tone, message } = healthOf(destination, locale);
  return (
    <Sheet title={host} onClose={onClose}>
      <Banner tone={tone} message={message} />
      <ChipChoice
        label={t('minSeverity')}
        options={severitySchema.options}
        nameOf={t}
        value={minSeverity}
        onChange={setSeverity.mutate}
      />
      <RequestFailure error={setSeverity.error ?? test.error} />
      <Button
        icon="paper-plane-outline"
        label={t('sendTest')}
        busy={test.isPending}
        disabled={!online}
        onPress={test.mutate}
      />
      <DeleteButton
        label={t('remove')}
        question={t('removeTitle', { host })}
        message={t('removeMessage')}
        onDelete={remove}
      />
    </Sheet>
  );
}
