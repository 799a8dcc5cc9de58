import { View } from 'dripsy';
import { StyleSheet } from 'react-native';
import type { ColorName } from '#shared/config';

const STAR_COUNT = 24;
const STAR_COLORS: ColorName[] = ['line', 'brightRose', 'muted'];

/** Irrational steps scatter the stars evenly, and the same way on every launch. */
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  left: `${((index + 1) * Math.SQRT2 * 98) % 98}%` as const,
  top: `${((index + 1) * Math.E * 70) % 70}%` as const,
  size: index % STAR_COLORS.length === 0 ? 4 : 2,
  backgroundColor: STAR_COLORS[index % STAR_COLORS.length],
}));

export function StarField() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {STARS.map(({ size, ...star }) => (
        <View key={star.left} sx={{ position: 'absolute', width: size, height: size, ...star }} />
      ))}
    </View>
  );
}
