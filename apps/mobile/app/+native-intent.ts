import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * When a link reopens an app that Android has killed, React Native reports the URL that first started the task and
 * drops the new one. expo-linking records the newest URL, and keeps it across activities until it is cleared.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  if (Platform.OS !== 'android') return path;
  const url = initial ? (getLinkingURL() ?? path) : path;
  clearInitialURL();
  return url;
}
