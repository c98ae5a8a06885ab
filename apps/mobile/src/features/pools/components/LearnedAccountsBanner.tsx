import { useNavigation } from '@react-navigation/native';
import type { LearnedAccount } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { PoolLines } from '@/features/commands/components/PoolLines';
import { useStrings } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { Banner, Button, ConfirmSheet } from '@/shared/components';
import { guardStrings } from '../guard-strings';
import { useLearnedAccounts } from '../hooks/use-trusted-pools';

/** A machine's first pools are trusted unseen, so its owner is shown them once. */
export function LearnedAccountsBanner(): ReactElement {
  const { t } = useStrings(guardStrings);
  const navigation = useNavigation();
  const { accounts, markSeen } = useLearnedAccounts();
  const [shown, setShown] = useState<LearnedAccount[]>();
  const close = (): void => setShown(undefined);
  return (
    <>
      <Banner
        tone="info"
        icon="wallet"
        message={t('learnedBanner')}
        action={{ label: t('review'), onPress: () => setShown(accounts) }}
      />
      {shown && (
        <ConfirmSheet
          title={t('learnedTitle')}
          message={t('learnedMessage')}
          confirmLabel={t('mine')}
          onConfirm={() => markSeen(shown)}
          onClose={close}
        >
          <PoolLines
            pools={shown.map(({ url, account }) => ({ url, worker: account }))}
            ranked={false}
          />
          <Button
            variant="plain"
            label={t('openPools')}
            onPress={() => {
              close();
              markSeen(shown).catch(showErrorToast);
              navigation.navigate('Tabs', { screen: 'Pools' });
            }}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
