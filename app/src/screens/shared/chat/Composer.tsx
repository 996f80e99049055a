import { countCharacters, limits } from '@burger/domain';
import { radius, size } from '@burger/theme';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useTheme } from '../../../components/theme';
import { pickPhoto, type PickedPhoto } from '../../../device/photos';
import { useI18n } from '../../../locales';
import { useSendMessage } from '../../../queries/chat';
import { useOnline } from '../../../queries/connection';
import { useAppDispatch, useAppSelector } from '../../../store';
import { draftTyped } from '../../../store/drafts';

const MOST_LINES = 4;

/** The text stays, also after leaving the chat, until the server has it. */
export function Composer({ orderId }: { orderId: string }): ReactNode {
  const { t, errorText } = useI18n();
  const { colors } = useTheme();
  const online = useOnline();
  const sending = useSendMessage(orderId);
  const dispatch = useAppDispatch();
  const typed = useAppSelector((state) => state.drafts[orderId]?.text ?? '');
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const [photoError, setPhotoError] = useState<unknown>();

  const body = typed.trim();
  const isTooLong = countCharacters(body) > limits.chatMessage;
  const canSend = online && !sending.isPending && !isTooLong && Boolean(body || photo);

  function send(): void {
    if (canSend) sending.mutate({ text: typed, photo }, { onSuccess: () => setPhoto(null) });
  }

  function choosePhoto(): void {
    setPhotoError(undefined);
    pickPhoto().then((picked) => picked && setPhoto(picked), setPhotoError);
  }

  return (
    <>
      <ErrorBanner error={photoError} />
      <ErrorBanner error={sending.error} onRetry={canSend ? send : undefined} />
      {photo && (
        <Row>
          <Image source={photo} accessibilityLabel={t('chat.photo')} style={styles.thumbnail} />
          <IconButton
            icon="close"
            label={t('chat.removePhoto')}
            disabled={sending.isPending}
            onPress={() => setPhoto(null)}
          />
        </Row>
      )}
      <Row>
        <IconButton
          icon="image-plus"
          label={t('chat.addPhoto')}
          disabled={sending.isPending}
          onPress={choosePhoto}
        />
        <TextField
          hideLabel
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={typed}
          error={isTooLong ? errorText('message_too_long') : undefined}
          multiline
          numberOfLines={MOST_LINES}
          onChangeText={(text) => dispatch(draftTyped({ orderId, text }))}
          style={styles.field}
        />
        {sending.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.green} style={styles.spinner} />
        ) : (
          <IconButton icon="send" fill="primary" label={t('chat.send')} disabled={!canSend} onPress={send} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  spinner: { width: size.target },
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.photo },
});
