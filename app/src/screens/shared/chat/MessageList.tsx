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

/** `earlier` stands above the first message, and loads those before it. */
type Props = { messages: ChatMessage[]; earlier: ReactNode };

export function MessageList({ messages, earlier }: Props): ReactNode {
  const { t } = useI18n();
  const isStaff = useMe().role === 'staff';
  const isOurs = useIsOurs();
  const list = useRef<ScrollView>(null);
  const before = useRef({ height: 0, messages });
  const showLatest = (): void => list.current?.scrollToEnd({ animated: false });

  /** Earlier messages arrive above without moving what is being read. Anything else shows the latest. */
  function keepPlace(_width: number, height: number): void {
    const was = before.current;
    before.current = { height, messages };
    const grewAbove = messages.findIndex(({ id }) => id === was.messages[0]?.id) > 0;
    if (grewAbove) list.current?.scrollTo({ y: height - was.height, animated: false });
    else showLatest();
  }

  if (messages.length === 0) {
    const help = t(isStaff ? 'chat.emptyForStaff' : 'chat.emptyForCustomer');
    return <EmptyState icon="chat-outline" title={t('chat.empty')} message={help} />;
  }
  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      onLayout={showLatest}
      onContentSizeChange={keepPlace}
      contentContainerStyle={styles.content}
    >
      {earlier}
      <Column gap="sm" aria-live="polite">
        {messages.map((message) => (
          <Bubble key={message.id} message={message} isOurs={isOurs(message)} />
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, padding: space.page },
});
