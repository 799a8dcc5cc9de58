import { type Sx } from 'dripsy';
import { useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { MIN_TARGET_SIZE } from '#shared/config';
import { useKeyBindings } from '#shared/lib';
import { useViewSx } from '../useViewSx';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  keyBindings?: Record<string, () => void>;
  sx?: Sx;
};

const PRESSED_STYLE = { transform: [{ scale: 0.96 }], opacity: 0.8 };

/** The base of every control: named, large enough for a thumb, and visibly pressed. */
export function Touchable({ label, role = 'button', onPress, keyBindings, sx, ...pressableProps }: Props) {
  const resolveSx = useViewSx();
  const ref = useRef<View>(null);
  // react-native-web activates only buttons with Space.
  useKeyBindings({ ...keyBindings, ...(role !== 'button' && { Space: onPress }) }, ref);

  const style = resolveSx({ minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, ...sx });
  return (
    <Pressable
      {...pressableProps}
      ref={ref}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
