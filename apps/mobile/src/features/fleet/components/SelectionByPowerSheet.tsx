import { powerOf, totalWatts, type Machine } from '@rigdeck/contract';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { AppText, Banner, Button, Sheet, TextField } from '@/shared/components';
import { useMachines } from '@/stores/fleet';
import { addToSelection, useShownMachines } from '@/stores/selection';
import { canShed, pickByPower } from '../rules/pick-by-power';
import { selectionStrings } from '../selection-strings';

/** Three digits after the mark could mean thousands, so they are refused. */
const KILOWATTS = /^\d+([.,]\d{0,2})?$/;

interface SelectionByPowerSheetProps {
  selected: readonly Machine[];
  onClose: () => void;
}

export function SelectionByPowerSheet({
  selected,
  onClose,
}: SelectionByPowerSheetProps): ReactElement {
  const { t, format } = useStrings(selectionStrings);
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const readable = KILOWATTS.test(typed.trim());
  const targetW = readable ? Math.round(Number(typed.replace(',', '.')) * 1000) : 0;

  const shown = useMachines(useShownMachines().ids);
  const unknownCount = powerOf(shown.filter(canShed)).unknownPowerCount;
  const picked = pickByPower(selected, shown, targetW);
  const load = powerOf(picked.filter(canShed));
  const reached = (totalWatts(load) ?? 0) >= targetW;
  const select = (): void => {
    addToSelection(picked.map(({ id }) => id));
    onClose();
  };
  return (
    <Sheet title={t('byPower')} firstInput={input} onClose={onClose}>
      <AppText muted>{t('byPowerAdvice')}</AppText>
      <TextField
        ref={input}
        kind="decimal"
        label={t('kilowatts')}
        value={typed}
        error={typed && !readable ? t('kilowattsInvalid') : undefined}
        hint={unknownCount > 0 ? t('unknownDraw', { count: unknownCount }) : undefined}
        onChangeText={setTyped}
      />
      {targetW > 0 && (
        <Banner
          tone={reached ? 'accent' : 'warning'}
          message={[
            t('picked', { count: picked.length, power: format.powerSum(load).text }),
            ...(reached ? [] : [t('fallsShort')]),
          ].join(' ')}
        />
      )}
      <Button
        label={t('selectThem')}
        disabled={picked.length === selected.length}
        onPress={select}
      />
    </Sheet>
  );
}
