import { vi } from 'vitest';

export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 25_000, interval: 10 });
}
