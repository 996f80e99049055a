import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useOnline } from '../../../queries/connection';
import { useTakesCards } from '../../../queries/payments';
import { TopUpDialog } from './TopUpDialog';

export function BalanceTile({ balance }: { balance: number }): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const online = useOnline();
  const takesCards = useTakesCards();
  const [choosing, setChoosing] = useState(false);

  function topUp(amount: number): void {
    setChoosing(false);
    navigation.navigate('Checkout', { purpose: 'topup', amount });
  }

  return (
    <Card tile>
      <Row wrap spread>
        <Column>
          <Text variant="label" color="muted">
            {t('wallet.balance')}
          </Text>
          <Text variant="display" testID="balance">
            {money(balance)}
          </Text>
        </Column>
        {takesCards && (
          <PillButton
            small
            icon="plus"
            label={t('wallet.topUp')}
            disabled={!online}
            onPress={() => setChoosing(true)}
          />
        )}
      </Row>
      {choosing && <TopUpDialog onChoose={topUp} onDismiss={() => setChoosing(false)} />}
    </Card>
  );
}
