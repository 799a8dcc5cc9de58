import { create } from 'zustand';

export type NoticeTone = 'info' | 'hint' | 'error';
type Notice = { message: string; tone: NoticeTone };

const BASE_DURATION_MS = 1_500;
const DURATION_PER_CHARACTER_MS = 60;

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows a message over the screen for as long as it takes to read, replacing the previous one. */
export function showNotice(message: string, tone: NoticeTone = 'info'): void {
  clearTimeout(dismissTimer);
  useNoticeStore.setState({ notice: { message, tone } });
  const durationMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  dismissTimer = setTimeout(() => useNoticeStore.setState({ notice: null }), durationMs);
}
