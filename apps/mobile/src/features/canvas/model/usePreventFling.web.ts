import { useEffect } from 'react';
import type { UsePreventFling } from './usePreventFling';

/** Despite `touch-action: none`, Chromium starts a fling after a fast stroke, and swallows the tap that stops it. */
export const usePreventFling: UsePreventFling = (target) => {
  useEffect(() => {
    const element = target.current as HTMLElement | null;
    const preventDefault = (event: TouchEvent) => event.cancelable && event.preventDefault();
    element?.addEventListener('touchmove', preventDefault, { passive: false });
    return () => element?.removeEventListener('touchmove', preventDefault);
  }, [target]);
};
