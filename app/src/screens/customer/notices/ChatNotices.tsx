import type { ChatMessage } from '@burger/domain';
import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { showToast } from '../../../components/toast';
import { notify } from '../../../device/notifications';
import { useI18n } from '../../../locales';
import { useSocketEvent } from '../../../queries/socket';
import { useAppSelector } from '../../../store';

const PREVIEW_LENGTH = 100;

function preview({ body }: ChatMessage): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

/** Tells of the restaurant's reply wherever the customer is, unless they are already reading that chat. */
export function ChatNotices(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const wanted = useAppSelector((state) => state.settings.notifications);

  function isReading(orderId: string): boolean {
    const { name, params = {} } = container?.getCurrentRoute() ?? {};
    return focusManager.isFocused() && name === 'Chat' && 'orderId' in params && params.orderId === orderId;
  }

  useSocketEvent('chat:message', (message) => {
    const { orderId, fromStaff } = message;
    if (!wanted || !fromStaff || isReading(orderId)) return;
    const title = t('notices.reply');
    const body = preview(message) || t('chat.photo');
    const open = (): void => navigation.navigate('Chat', { orderId }, { pop: true });
    showToast({ kind: 'info', title, message: body, onPress: open });
    notify({ key: `chat:${orderId}`, title, body, orderId, chat: true }).catch(console.warn);
  });
  return null;
}
