import type { SkiaApi } from '../src';
import { skia } from './skia';

/** Wraps Skia to count the calls to it and to track the objects that have not been disposed. */
export function spyOnSkia() {
  const undisposedObjects = new Set<object>();
  let callCount = 0;

  function wrapObject(target: object): object {
    return new Proxy(target, {
      get(_, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') return target === skia ? wrapObject(member as object) : member;
        return (...parameters: unknown[]) => {
          callCount++;
          if (key === 'dispose' && !undisposedObjects.delete(target)) throw new Error('An object was disposed twice');
          const result: unknown = member.apply(target, parameters);
          if (typeof result !== 'object' || result === null || !('__typename__' in result)) return result;
          // A canvas belongs to its surface.
          if (result.__typename__ !== 'Canvas') undisposedObjects.add(result);
          return wrapObject(result);
        };
      },
    });
  }

  function countCalls(action: () => void): number {
    const initialCount = callCount;
    action();
    return callCount - initialCount;
  }

  return { skia: wrapObject(skia) as SkiaApi, undisposedObjects, countCalls };
}
