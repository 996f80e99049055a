import { space } from '@burger/theme';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from './Banner';

/** A banner from edge to edge, above whichever screen is open. */
export function AlertStrip(props: ComponentProps<typeof Banner>): ReactNode {
  return <Banner {...props} style={styles.strip} />;
}

const styles = StyleSheet.create({ strip: { borderRadius: 0, paddingHorizontal: space.page } });
