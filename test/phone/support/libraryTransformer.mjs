import { transformSync } from 'esbuild';

/** Compiles libraries that need none of Expo's Babel plugins, in a fraction of Babel's time. */
export default {
  process(source, path) {
    return transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  },
};
