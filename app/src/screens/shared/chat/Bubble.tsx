import type { ChatMessage } from '@burger/domain';
import { radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { ChatPhoto } from './ChatPhoto';

function Ticks({ isRead }: { isRead: boolean }): ReactNode {
  const { t } = useI18n();
  return (
    <View accessible role="img" aria-label={t(isRead ? 'chat.read' : 'chat.sent')}>
      <Icon name={isRead ? 'check-all' : 'check'} color={isRead ? 'green' : 'muted'} size={size.iconSmall} />
    </View>
  );
}

export function Bubble({ message, isOurs }: { message: ChatMessage; isOurs: boolean }): ReactNode {
  const styles = useStyles();
  const { time } = useI18n();
  return (
    <Column gap="xs" style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
      {message.photoKey && <ChatPhoto photoKey={message.photoKey} />}
      {message.body ? (
        <Text selectable style={styles.words}>
          {message.body}
        </Text>
      ) : null}
      <Row gap="xs" style={styles.details}>
        <Text variant="caption" color="muted">
          {time(message.createdAt)}
        </Text>
        {isOurs && <Ticks isRead={message.readAt !== null} />}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
  },
  ours: { alignSelf: 'flex-end', backgroundColor: colors.tint },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.surface },
  // A message may be in either language, whichever the app is in.
  words: { writingDirection: 'auto' },
  details: { alignSelf: 'flex-end' },
}));
