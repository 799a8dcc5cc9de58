import { clamp } from '@halfsies/shared';
import { View } from 'dripsy';
import { useRef, useState, type ReactNode } from 'react';
import { View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TARGET_SIZE } from '#shared/config';
import { useKeyBindings } from '#shared/lib';
import { Frame } from '../Frame';

type Props = {
  label: string;
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
  /** Replaces the plain track, for example with a gradient. */
  track?: ReactNode;
};

const THUMB_WIDTH = 22;
const PAGE_STEP = 10;

/** Lets a vertical drag scroll the sheet that holds the slider. */
const DRAG_ACTIVATION_DISTANCE = 4;

export function Slider({ label, min, max, value, onChange, track }: Props) {
  const ref = useRef<NativeView>(null);
  const [width, setWidth] = useState(0);
  const trackLength = Math.max(width - THUMB_WIDTH, 1);
  const thumbLeft = ((value - min) / (max - min)) * trackLength;

  function changeValue(requested: number): void {
    const next = clamp(Math.round(requested), min, max);
    if (next !== value) onChange(next);
  }

  function moveThumb({ x }: { x: number }): void {
    changeValue(min + ((x - THUMB_WIDTH / 2) / trackLength) * (max - min));
  }

  const increment = () => changeValue(value + 1);
  const decrement = () => changeValue(value - 1);
  useKeyBindings(
    {
      ArrowRight: increment,
      ArrowUp: increment,
      ArrowLeft: decrement,
      ArrowDown: decrement,
      PageUp: () => changeValue(value + PAGE_STEP),
      PageDown: () => changeValue(value - PAGE_STEP),
      Home: () => changeValue(min),
      End: () => changeValue(max),
    },
    ref,
  );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(moveThumb),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_ACTIVATION_DISTANCE * 2)
      .onStart(moveThumb),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <NativeView
        ref={ref}
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? increment() : decrement()
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' }}
      >
        {track ?? (
          <View sx={{ height: 6, backgroundColor: 'line' }}>
            <View sx={{ height: 6, backgroundColor: 'brightRose' }} style={{ width: thumbLeft }} />
          </View>
        )}
        <Frame
          borderColor="outline"
          sx={{ position: 'absolute', width: THUMB_WIDTH - 4, height: 22, backgroundColor: 'text' }}
          style={{ left: thumbLeft }}
        />
      </NativeView>
    </GestureDetector>
  );
}
