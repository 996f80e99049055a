import { size } from '@burger/theme';
import { useWindowDimensions } from 'react-native';

export const useIsWide = (): boolean => useWindowDimensions().width >= size.tablet;
