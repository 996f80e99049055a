import type { InboxEntry } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useInbox } from '../../../queries/chat';

function ChatCard({ orderNumber, customerName, last, unread }: InboxEntry): ReactNode {
  const { t, dateTime } = useI18n();
  const navigation = useNavigation();
  const text = last.body || t('chat.photo');
  return (
    <Card
      stripe={unread > 0 ? 'fresh' : undefined}
      onPress={() => navigation.navigate('Chat', { orderId: last.orderId })}
    >
      <Row wrap spread>
        <Text bold>{t('common.orderNumber', { number: orderNumber })}</Text>
        <Text variant="caption" color="muted">
          {dateTime(last.createdAt)}
        </Text>
      </Row>
      <Row wrap spread>
        <Text style={styles.name}>{customerName || t('common.roles.customer')}</Text>
        {unread > 0 && <Tag tone="fresh" label={t('chat.unread', { count: unread })} />}
      </Row>
      <Text numberOfLines={2} color={unread > 0 ? 'text' : 'muted'}>
        {last.fromStaff ? t('chat.ourReply', { text }) : text}
      </Text>
    </Card>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useI18n();
  const inbox = useInbox();
  return (
    <Screen title={t('common.screens.Inbox')}>
      <QueryState query={inbox}>
        {(chats) =>
          chats.length === 0 ? (
            <EmptyState icon="chat-outline" title={t('chat.inboxEmpty')} message={t('chat.inboxEmptyHelp')} />
          ) : (
            chats.map((chat) => <ChatCard key={chat.last.orderId} {...chat} />)
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
