import { radius, size, space } from '@burger/theme';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppDialog } from '../../../components/AppDialog';
import { Photo } from '../../../components/Photo';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';
import { useAppSelector } from '../../../store';

/** Opens whole when pressed. Memoised because a browser fetches a private picture again on every render. */
export const ChatPhoto = memo(function ChatPhoto({ photoKey }: { photoKey: string }): ReactNode {
  const { t } = useI18n();
  const token = useAppSelector((state) => state.session.token);
  const [isOpen, setOpen] = useState(false);
  const photo = { photoKey, token, variant: 'detail' } as const;
  return (
    <>
      <Touchable aria-label={t('chat.photo')} onPress={() => setOpen(true)} style={styles.preview}>
        <Photo {...photo} size={2 * size.photo} />
      </Touchable>
      <AppDialog wide visible={isOpen} title={t('chat.photo')} onDismiss={() => setOpen(false)}>
        <Photo {...photo} fit="contain" label={t('chat.photo')} style={styles.whole} />
      </AppDialog>
    </>
  );
});

const styles = StyleSheet.create({
  preview: { marginTop: space.xs, borderRadius: radius.photo },
  whole: { aspectRatio: 1 },
});
