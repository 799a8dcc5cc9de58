import { Gesture, PointerType } from 'react-native-gesture-handler';
import type { TouchRouter } from './TouchRouter';

/** Forwards every raw touch to `router`, on the JavaScript thread, where the stroke's state lives. */
export function createStageGesture(router: TouchRouter) {
  return Gesture.Pan()
    .withTestId('stage')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      for (const touch of changedTouches) router.handleDown(touch, pointerType === PointerType.STYLUS);
    })
    .onUpdate(({ stylusData }) => {
      if (stylusData) router.handleStylusDetected();
    })
    .onTouchesMove(({ changedTouches }) => {
      for (const touch of changedTouches) router.handleMove(touch);
    })
    .onTouchesUp(({ changedTouches }) => {
      for (const touch of changedTouches) router.handleUp(touch);
    })
    .onTouchesCancelled(() => router.handleCancel());
}
