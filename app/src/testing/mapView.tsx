import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export function MapView({ ref, ...props }: ViewProps & { ref: Ref<unknown> }): ReactNode {
  useImperativeHandle(ref, () => ({ animateToRegion: () => undefined }));
  return <View {...props} />;
}
