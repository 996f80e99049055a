import { radius, size, space } from '@burger/theme';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { Photo } from '../../../components/Photo';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { pickPhoto, type PickedPhoto } from '../../../device/photos';
import { useI18n } from '../../../locales';
import { useUploadPhoto } from '../../../queries/media';
import { useAppSelector } from '../../../store';

/** Edits the form's `photoKey`. The preview has the shape in which customers see the photo. */
export function PhotoField({ aspectRatio, hint }: { aspectRatio: number; hint: string }): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const { field } = useController({ name: 'photoKey' });
  // An upload is its owner's alone until a save publishes it.
  const token = useAppSelector(({ session }) => session.token);
  const upload = useUploadPhoto();
  const send = (photo: PickedPhoto | null | undefined): void => {
    if (photo) upload.mutate(photo, { onSuccess: (key) => field.onChange(key) });
  };
  const picking = useMutation({ mutationFn: pickPhoto, onSuccess: send });

  return (
    <Column gap="sm">
      <Row wrap gap="lg">
        <Photo photoKey={field.value} token={token} style={[styles.preview, { aspectRatio }]} />
        <Column gap="sm" style={styles.controls}>
          {upload.isPending ? (
            <Progress percent={Math.round(upload.progress * 100)} />
          ) : (
            <Row wrap>
              <PillButton
                small
                variant="secondary"
                icon="image-outline"
                label={t(field.value ? 'editor.photo.change' : 'editor.photo.add')}
                onPress={() => picking.mutate()}
              />
              {field.value ? (
                <PillButton
                  small
                  variant="text"
                  label={t('editor.photo.remove')}
                  onPress={() => field.onChange(null)}
                />
              ) : null}
            </Row>
          )}
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        </Column>
      </Row>
      <ErrorBanner error={picking.error} />
      <ErrorBanner error={upload.error} onRetry={() => send(upload.variables)} />
    </Column>
  );
}

function Progress({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const label = t('editor.photo.sending', { percent });
  return (
    <Column gap="xs" role="progressbar" aria-label={label} aria-valuenow={percent}>
      <Text variant="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.sent, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { height: size.photo },
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar },
  track: { height: space.sm, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.chip },
  sent: { height: '100%', backgroundColor: colors.green },
}));
