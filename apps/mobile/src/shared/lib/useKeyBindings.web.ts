import { useEffect } from 'react';
import { tinykeys, type KeyBindingMap } from 'tinykeys';
import type { UseKeyBindings } from './useKeyBindings';

export const useKeyBindings: UseKeyBindings = (bindings, target) => {
  useEffect(() => {
    // In react-native-web, a view's ref is its DOM element.
    const element = target ? (target.current as HTMLElement | null) : window;
    if (!element) return;
    const handlers: KeyBindingMap = {};
    for (const [keys, action] of Object.entries(bindings)) {
      handlers[keys] = (event) => {
        event.preventDefault();
        action();
      };
    }
    return tinykeys(element, handlers);
  }, [bindings, target]);
};
