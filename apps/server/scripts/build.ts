import { bundleServer } from './bundle';

await bundleServer('apps/server/src/main.ts', 'apps/server/dist/main.js');
