import { DEFAULT_WEB_ROOT } from '../src/paths';
import { precompressDirectory } from './precompress';

await precompressDirectory(process.argv[2] ?? DEFAULT_WEB_ROOT);
