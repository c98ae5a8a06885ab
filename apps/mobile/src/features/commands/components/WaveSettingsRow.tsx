import { SECOND, waveSettingsSchema, type WaveSettings } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { AppText, Banner, Button, GroupRow, Sheet, TextField } from '@/shared/components';
import { useForm } from '@/shared/hooks/use-form';
import { useOnline } from '@/stores/connectivity';
import { batchStrings } from '../batch-strings';
import { useWaveSettings } from '../hooks/use-batches';
import { saveWaveSettings } from '../services/batches';

function WaveSheet({ saved, onClose }: { saved: WaveSettings; onClose: () => void }): ReactElement {
  const { t, locale } = useStrings(batchStrings);
  const online = useOnline();
  const form = useForm({
    schema: waveSettingsSchema,
    initial: { size: String(saved.size), intervalS: String(saved.intervalS) },
    toInput: ({ size, intervalS }) => ({ size: Number(size), intervalS: Number(intervalS) }),
    onSubmit: (settings) => saveWaveSettings(settings).then(onClose),
  });
  return (
    <Sheet title={t('waves')} dirty={form.dirty} onClose={onClose}>
      <AppText muted>{t('wavesAdvice')}</AppText>
      <TextField kind="integer" label={t('waveSize')} {...form.field('size')} />
      <TextField kind="integer" label={t('waveInterval')} {...form.field('intervalS')} />
      <Banner message={form.formError} />
      <Button
        label={commonStrings[locale]('save')}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </Sheet>
  );
}

export function WaveSettingsRow(): ReactElement {
  const { t, format } = useStrings(batchStrings);
  const { data: waves } = useWaveSettings();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <GroupRow
        icon="stats-chart-outline"
        title={t('waves')}
        subtitle={
          waves &&
          t('wavesValue', { size: waves.size, interval: format.duration(waves.intervalS * SECOND) })
        }
        disabled={!waves}
        onPress={() => setEditing(true)}
      />
      {editing && waves && <WaveSheet saved={waves} onClose={() => setEditing(false)} />}
    </>
  );
}
