import { size as sizes, type ColorName, type Tone } from '@burger/theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../locales';
import { useTheme } from './theme';

/** Write names out whole: the web build keeps only the icons whose names it finds in the source. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName; tone?: Tone };

const pointsSideways = /^(arrow|chevron)-(left|right)|^(send|logout|login|undo|redo|skip|fast-forward)/;

export function Icon({ name, size = sizes.icon, color = 'text', tone }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { isRTL } = useI18n();
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, isRTL && pointsSideways.test(name) && styles.mirrored]}
    >
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={tone ? tones[tone].text : colors[color]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
