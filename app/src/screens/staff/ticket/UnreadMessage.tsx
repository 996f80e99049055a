import type { ChatMessage } from '@burger/domain';
import { radius, size, space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';

/** A message often changes the order, so it shows on the ticket until someone opens it. */
export function UnreadMessage({ message: { orderId, body } }: { message: ChatMessage }): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Chat', { orderId })} style={styles.message}>
      <Icon name="chat" tone="info" />
      <Column fill>
        <Text variant="label" bold tone="info">
          {t('staff.ticket.newMessage')}
        </Text>
        {body ? (
          <Text variant="label" tone="info" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.photo,
    backgroundColor: tones.info.fill,
  },
}));
