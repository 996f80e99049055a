import type { ChatMessage } from '@burger/domain';
import { space } from '@burger/theme';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { useIsOurs } from '../../../queries/chat';
import { useMe } from '../../../queries/me';
import { Bubble } from './Bubble';

export function MessageList({ messages }: { messages: ChatMessage[] }): ReactNode {
  const { t } = useI18n();
  const isStaff = useMe().role === 'staff';
  const isOurs = useIsOurs();
  const list = useRef<ScrollView>(null);
  const showLatest = (): void => list.current?.scrollToEnd({ animated: false });

  if (messages.length === 0) {
    const help = t(isStaff ? 'chat.emptyForStaff' : 'chat.emptyForCustomer');
    return <EmptyState icon="chat-outline" title={t('chat.empty')} message={help} />;
  }
  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      contentContainerStyle={styles.content}
    >
      <Column gap="sm" aria-live="polite">
        {messages.map((message) => (
          <Bubble key={message.id} message={message} isOurs={isOurs(message)} />
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: space.page },
});
