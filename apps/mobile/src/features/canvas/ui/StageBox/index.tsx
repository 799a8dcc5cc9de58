import type { Rect } from '@halfsies/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

type Props = { rect: Rect; style: ViewStyle; children: ReactNode };

/** Positions its children over the drawing surface without taking touches from it. */
export function StageBox({ rect: { x, y, width, height }, style, children }: Props) {
  return <View style={[styles.box, { left: x, top: y, width, height }, style]}>{children}</View>;
}

const styles = StyleSheet.create({ box: { position: 'absolute', pointerEvents: 'box-none' } });
