import type { BalanceEntry, BalanceEntryType } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AddToWalletButton } from '../../../components/AddToWalletButton';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SettingsButton } from '../../../components/SettingsButton';
import { ShowMore } from '../../../components/ShowMore';
import { Column } from '../../../components/Stack';
import { StampCard } from '../../../components/StampCard';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useWallet } from '../../../queries/wallet';
import { BalanceTile } from './BalanceTile';

const icons: Record<BalanceEntryType, IconName> = {
  topup: 'wallet-plus-outline',
  spend: 'hamburger',
  refund: 'cash-refund',
  returned: 'credit-card-refund-outline',
  forfeit: 'wallet-outline',
};

function EntryRow({ entry: { type, amount, orderId, createdAt } }: { entry: BalanceEntry }): ReactNode {
  const { t, money, dateTime } = useI18n();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icons[type]}
      label={t(`wallet.entries.${type}`)}
      description={dateTime(createdAt)}
      trailing={null}
      value={
        <Text bold color={amount > 0 ? 'green' : 'text'}>
          {money(amount)}
        </Text>
      }
      onPress={orderId ? () => navigation.navigate('Receipt', { orderId }) : undefined}
    />
  );
}

export function WalletScreen(): ReactNode {
  const { t } = useI18n();
  const wallet = useWallet();
  return (
    <Screen title={t('common.screens.Wallet')} actions={<SettingsButton />}>
      <QueryState query={wallet}>
        {({ balanceHalalas, stampCard, transactions }) => (
          <>
            <BalanceTile balance={balanceHalalas} />
            <StampCard card={stampCard} />
            <AddToWalletButton />
            <Column gap="xs">
              <Heading>{t('wallet.history')}</Heading>
              {transactions.length === 0 && <Text color="muted">{t('wallet.noHistory')}</Text>}
              {transactions.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Column>
            <ShowMore query={wallet} label={t('common.showMore')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
