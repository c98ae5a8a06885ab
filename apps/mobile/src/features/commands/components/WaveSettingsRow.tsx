import { SECOND, type WaveSettings } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { AppText, Banner, Button, GroupRow, OnOffRow, Sheet, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { batchStrings } from '../batch-strings';
import { useWaveForm, useWaveSettings } from '../hooks/use-wave-settings';

function WaveSheet({ saved, onClose }: { saved: WaveSettings; onClose: () => void }): ReactElement {
  const { t, locale } = useStrings(batchStrings);
  const online = useOnline();
  const form = useWaveForm(saved, onClose);
  return (
    <Sheet title={t('waves')} dirty={form.dirty} onClose={onClose}>
      <AppText muted>{t('wavesAdvice')}</AppText>
      <TextField kind="integer" label={t('waveSize')} {...form.field('size')} />
      <TextField kind="integer" label={t('waveInterval')} {...form.field('intervalS')} />
      <OnOffRow
        title={t('perAgent')}
        subtitle={t('perAgentHint')}
        value={form.values.perAgent}
        onChange={(perAgent) => form.set('perAgent', perAgent)}
      />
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
  const waves = useWaveSettings();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <GroupRow
        icon="stats-chart-outline"
        title={t('waves')}
        subtitle={
          waves &&
          t(waves.perAgent ? 'sitesWavesValue' : 'wavesValue', {
            size: waves.size,
            interval: format.duration(waves.intervalS * SECOND),
          })
        }
        disabled={!waves}
        onPress={() => setEditing(true)}
      />
      {editing && waves && <WaveSheet saved={waves} onClose={() => setEditing(false)} />}
    </>
  );
}
