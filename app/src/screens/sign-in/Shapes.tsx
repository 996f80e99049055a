import { brand } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

/** Sesame seeds on the bun: x, y and tilt. */
const seeds = [
  [250, 26, -25],
  [296, 52, 20],
  [338, 22, -40],
  [352, 84, 35],
  [300, 104, -15],
  [374, 140, 60],
] as const;

const canvas = { width: '100%', height: '100%', viewBox: '0 0 390 844' };

/** A bun, a lettuce leaf and melting cheese, cut by the edges of the page. */
export function Shapes(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...canvas} preserveAspectRatio="xMaxYMin meet">
          <Path d="M196 0C204 92 280 168 390 184V0Z" fill={brand.orange} />
          {seeds.map(([x, y, tilt]) => (
            <Ellipse
              key={x}
              cx={x}
              cy={y}
              rx={8}
              ry={4}
              fill={brand.cream}
              transform={`rotate(${tilt} ${x} ${y})`}
            />
          ))}
        </Svg>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...canvas} preserveAspectRatio="none">
          <Path d="M0 470C70 430 120 520 200 560S340 560 390 620V844H0Z" fill={brand.orange} />
          <Path
            d="M0 742C30 700 62 770 98 748S150 700 190 738 250 760 282 716 350 700 390 668V844H0Z"
            fill={brand.sage}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: brand.rust } });
