import { fileURLToPath } from 'node:url';
import { build, type BuildOptions } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const PRODUCT_SOURCE_PATTERN = /^(apps\/server|packages\/shared)\/src\/(?!.*\.test\.ts$)/;

/** Bundles the workspace's TypeScript and leaves npm packages external. Paths are relative to the repository root. */
export async function bundleServer(entryFile: string, outputFile: string): Promise<void> {
  const options = {
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    sourcemap: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@halfsies/')),
  } satisfies BuildOptions;

  const { metafile } = await build({ ...options, metafile: true, write: false });
  const foreignFiles = Object.keys(metafile.inputs).filter((file) => !PRODUCT_SOURCE_PATTERN.test(file));
  if (foreignFiles.length > 0) throw new Error(`The bundle includes non-product files: ${foreignFiles.join(', ')}`);
  await build(options);
}
