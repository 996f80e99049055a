import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useI18n } from '../locales';
import { useUnreadMessages } from '../queries/chat';
import { PillButton } from './PillButton';

export function ChatButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const count = useUnreadMessages(orderId).length;
  return (
    <PillButton
      variant={count > 0 ? 'primary' : 'secondary'}
      icon="chat-outline"
      label={t('common.screens.Chat')}
      trailing={count > 0 ? t('chat.unread', { count }) : undefined}
      onPress={() => navigation.navigate('Chat', { orderId }, { pop: true })}
    />
  );
}
