import { Stack } from 'expo-router';
import { SessionGuard } from '#features/account';
import { STACK_SCREEN_OPTIONS } from '#shared/config';

/** Puts Home under a room that is opened by a link, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function AccountLayout() {
  return (
    <SessionGuard>
      <Stack screenOptions={STACK_SCREEN_OPTIONS}>
        {/* The first screen is where the stack restarts after an error. */}
        <Stack.Screen name="index" />
        {/* A stroke that starts at the screen's edge must not swipe back. */}
        <Stack.Screen name="room/[code]" options={{ gestureEnabled: false }} />
      </Stack>
    </SessionGuard>
  );
}
