import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { precompressDirectory } from '../../apps/server/scripts/precompress';

export const INDEX_HTML = '<html><head><title>Halfsies</title></head><body><div id="root"></div></body></html>';
export const WASM_FILE_NAME = `canvaskit.${'0a'.repeat(16)}.wasm`;
export const WASM_CONTENT = 'wasm'.repeat(10_000);

/** Creates a minimal web build for all tests of the calling file. */
export async function createWebRoot() {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'halfsies-web-'));
  afterAll(() => rm(webRoot, { recursive: true }));
  await writeFile(path.join(webRoot, 'index.html'), INDEX_HTML);
  await writeFile(path.join(webRoot, 'icon.png'), 'png');
  await writeFile(path.join(webRoot, WASM_FILE_NAME), WASM_CONTENT);
  await precompressDirectory(webRoot);
  return webRoot;
}
