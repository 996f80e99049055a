import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ShowMore } from '../../../components/ShowMore';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useMarkRead, useMessages } from '../../../queries/chat';
import { useMe } from '../../../queries/me';
import { useOrder } from '../../../queries/orders';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useI18n();
  const { orderId } = route.params;
  const order = useOrder(orderId).data;
  const isStaff = useMe().role === 'staff';
  const messages = useMessages(orderId);
  useMarkRead(orderId, useIsFocused());
  return (
    <Screen
      title={(isStaff && order?.customer?.name) || t('common.screens.Chat')}
      subtitle={order && t('common.orderNumber', { number: order.number })}
      scroll={false}
      foot={messages.data && <Composer key={orderId} orderId={orderId} />}
    >
      <QueryState query={messages}>
        {(data) => (
          <MessageList messages={data} earlier={<ShowMore query={messages} label={t('chat.earlier')} />} />
        )}
      </QueryState>
    </Screen>
  );
}
