import { useNavigation } from '@react-navigation/native';
import { displayNameOf, type Machine } from '@rigdeck/contract';
import { useStrings } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { unbindMachine } from '../services/upkeep';
import { upkeepStrings } from '../upkeep-strings';

/** Goes back to the tabs once the machine is gone. */
export function useUnbind(machine: Machine): () => Promise<void> {
  const { t } = useStrings(upkeepStrings);
  const navigation = useNavigation();
  return async () => {
    await unbindMachine(machine.id);
    showToast(t('unbound', { name: displayNameOf(machine) }));
    navigation.navigate('Tabs', undefined, { pop: true });
  };
}
