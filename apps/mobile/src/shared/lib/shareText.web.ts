import { setStringAsync } from 'expo-clipboard';
import { openWebShareSheet } from './webShare';

/** Desktop browsers without a share sheet copy the text instead. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (!('share' in navigator)) {
    await setStringAsync(message);
    return 'copied';
  }
  await openWebShareSheet({ text: message });
  return 'shared';
}
