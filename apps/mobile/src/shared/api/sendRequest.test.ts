import { once } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { sendRequest } from './sendRequest';

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('reports a timeout when the aborted response resolves with a partial body, as on Android', async () => {
  vi.stubGlobal('fetch', async (_url, { signal }) => ({
    ok: true,
    text: () => once(signal, 'abort').then(() => '{"strokes":['),
  }));

  const request = sendRequest('', undefined, { method: 'GET', path: '/strokes', responseSchema: z.unknown() });
  void vi.runAllTimersAsync();

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});
