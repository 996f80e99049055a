import { brand, radius } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useI18n } from '../../locales';

/** An oval: its centre as shares of the page, its size in units of the page's shorter side, and its tilt. */
type Oval = [x: number, y: number, width: number, height: number, tilt: number, color: string];

const bun: Oval = [1, 0, 0.92, 0.62, 32, brand.orange];

/** Placed from the bun's centre, in units. */
const seeds = [
  [-0.29, 0.04, -25],
  [-0.17, 0.07, 20],
  [-0.06, 0.05, -40],
  [-0.15, 0.18, -15],
  [-0.04, 0.23, 50],
] as const;

const cheese: Oval = [0.3, 0.93, 1.9, 1.1, 20, brand.orange];

const lettuce = [0, 0.2, 0.4, 0.6, 0.8, 1].map((x, index): Oval => [
  x,
  1.03 - 0.05 * x - 0.02 * (index % 2),
  0.56,
  0.42,
  -20,
  brand.sage,
]);

/** A sesame bun, melting cheese and a lettuce frill, cut by the edges of the page. */
export function Shapes(): ReactNode {
  const { width, height } = useWindowDimensions();
  const { isRTL } = useI18n();
  const unit = Math.min(width, height);
  const ovals = [
    bun,
    ...seeds.map(([x, y, tilt]): Oval => [
      1 + (x * unit) / width,
      (y * unit) / height,
      0.045,
      0.022,
      tilt,
      brand.cream,
    ]),
    cheese,
    ...lettuce,
  ];
  const place = ([x, y, across, down, tilt, color]: Oval): ViewStyle => ({
    start: x * width - (across * unit) / 2,
    top: y * height - (across * unit) / 2,
    width: across * unit,
    height: across * unit,
    backgroundColor: color,
    transform: [{ rotate: `${isRTL ? -tilt : tilt}deg` }, { scaleY: down / across }],
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      {ovals.map((oval, index) => (
        <View key={index} style={[styles.oval, place(oval)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden', backgroundColor: brand.rust },
  oval: { position: 'absolute', borderRadius: radius.pill },
});
