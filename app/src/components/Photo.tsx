import type { PhotoSize } from '@burger/domain';
import { radius, size as sizes } from '@burger/theme';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { mediaUrl } from '../api/urls';
import { useOnline } from '../queries/connection';
import { Icon } from './Icon';
import { makeStyles } from './theme';

type Props = {
  photoKey: string | null | undefined;
  /** Which stored size to fetch. */
  variant?: PhotoSize;
  /** The side of a square photo. Otherwise give the shape in `style`. */
  size?: number;
  /** Leave out where the text beside the photo already names it. */
  label?: string;
  /** The sign-in's token, for a photo that is not public. */
  token?: string | null;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
};

export function Photo({
  photoKey,
  variant = 'list',
  size,
  label = '',
  token,
  fit = 'cover',
  style,
}: Props): ReactNode {
  const styles = useStyles();
  // A picture that failed is tried again when the connection changes.
  const attempt = `${photoKey} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  return (
    <View
      aria-hidden={!label}
      style={[styles.frame, size !== undefined && { width: size, height: size }, style]}
    >
      {photoKey && failedAttempt !== attempt ? (
        <Image
          source={{
            uri: mediaUrl(photoKey, variant),
            headers: token ? { Authorization: `Bearer ${token}` } : undefined,
          }}
          accessibilityLabel={label}
          contentFit={fit}
          recyclingKey={photoKey}
          cachePolicy={token ? 'memory' : 'memory-disk'}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="silverware-fork-knife" color="outline" size={sizes.icon} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.chip,
  },
}));
