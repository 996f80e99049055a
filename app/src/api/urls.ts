import type { PhotoSize } from '@burger/domain';
import { Platform } from 'react-native';

/** The web app is served by its server. A phone build is told where that is. */
export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ||
  (Platform.OS === 'web' ? window.location.origin : 'http://localhost:3000');

export const apiUrl = `${serverUrl}/api`;

export const mediaUrl = (key: string, size: PhotoSize): string =>
  `${apiUrl}/media/${encodeURIComponent(key)}?size=${size}`;
