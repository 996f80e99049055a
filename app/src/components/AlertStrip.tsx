import { largestText, space } from '@burger/theme';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from './Banner';
import { TextLimit } from './Text';

/** A banner from edge to edge, above whichever screen is open. */
export function AlertStrip(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <TextLimit value={largestText.bar}>
      <Banner {...props} style={styles.strip} />
    </TextLimit>
  );
}

const styles = StyleSheet.create({ strip: { borderRadius: 0, paddingHorizontal: space.page } });
