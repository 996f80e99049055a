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

/** The draft stays in place until the server has it. */
export function Composer({ orderId }: { orderId: string }): ReactNode {
  const { t, errorText } = useI18n();
  const { colors } = useTheme();
  const online = useOnline();
  const sending = useSendMessage(orderId);
  const [typed, setTyped] = useState('');
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const [photoError, setPhotoError] = useState<unknown>();

  const body = typed.trim();
  const isTooLong = countCharacters(body) > limits.chatMessage;
  const canSend = online && !sending.isPending && !isTooLong && Boolean(body || photo);

  function clearSent(): void {
    setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
    setPhoto(null);
  }

  function send(): void {
    if (canSend) sending.mutate({ body, photo }, { onSuccess: clearSent });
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
          enterKeyHint="send"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={setTyped}
          onSubmitEditing={send}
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
