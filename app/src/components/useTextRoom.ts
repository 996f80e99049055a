import { largestText } from '@burger/theme';
import { useWindowDimensions } from 'react-native';
import { textScale } from '../device/textScale';

/** The window's width less what is `taken`, measured in text of the usual size: larger text leaves less. */
export function useTextRoom(taken = 0, limit: number = largestText.page): number {
  const { width, fontScale } = useWindowDimensions();
  return (width - taken) / Math.min(textScale * fontScale, limit);
}
