import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android', 'web'];

/** Source map paths are relative to the repository's root. */
const ENTRY_PATH = '/apps/mobile/index.ts';
const TOOLING_PATH_PATTERN = /^\/((packages|apps)\/[^/]+\/)?(dev|test|bench)\//;

function listBundledPaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(bundleDirectory, name), 'utf8')).sources);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'halfsies-bundles-'));
try {
  // Compiling to bytecode makes Hermes check every file's syntax, but its compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo('export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArguments);

  for (const platform of PLATFORMS) {
    const paths = listBundledPaths(join(outputDirectory, '_expo/static/js', platform));
    const toolingPaths = paths.filter((path) => TOOLING_PATH_PATTERN.test(path));
    assert(paths.includes(ENTRY_PATH), `The ${platform} source maps do not list ${ENTRY_PATH}`);
    assert(toolingPaths.length === 0, `The ${platform} bundle contains tooling: ${toolingPaths.join(', ')}`);
    console.log(`${platform}: ${paths.length} modules, none from dev/, test/ or bench/`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
