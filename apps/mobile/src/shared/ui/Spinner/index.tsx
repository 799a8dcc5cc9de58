import { View } from 'dripsy';
import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import type { ColorName } from '#shared/config';

type Props = { color?: ColorName };

const SQUARE_SIZE = 6;
const CELL_SIZE = 9;
const RING_SIZE = 2 * CELL_SIZE + SQUARE_SIZE;
const TURN_TIMING = { duration: 640, easing: Easing.steps(4) };

/** Indexes of the outer cells of a 3×3 grid, clockwise. */
const RING_CELLS = [0, 1, 2, 5, 8, 7, 6, 3];

export function Spinner({ color = 'brightViolet' }: Props) {
  const angle = useSharedValue(0);
  useEffect(() => angle.set(withRepeat(withTiming(360, TURN_TIMING), -1)), [angle]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[{ width: RING_SIZE, height: RING_SIZE }, rotation]}>
      {RING_CELLS.map((cell, index) => (
        <View
          key={cell}
          sx={{
            position: 'absolute',
            left: (cell % 3) * CELL_SIZE,
            top: Math.floor(cell / 3) * CELL_SIZE,
            width: SQUARE_SIZE,
            height: SQUARE_SIZE,
            backgroundColor: color,
            opacity: (index + 1) / RING_CELLS.length,
          }}
        />
      ))}
    </Animated.View>
  );
}
