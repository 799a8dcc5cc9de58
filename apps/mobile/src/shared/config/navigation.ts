import type { NativeStackNavigationOptions } from 'expo-router';
import { colors } from './theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.night },
};
