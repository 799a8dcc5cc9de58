import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|wasm)$/;
/** Higher qualities make compressing CanvasKit much slower. */
const BROTLI_QUALITY = 9;

const compressWithBrotli = promisify(zlib.brotliCompress);
const compressWithGzip = promisify(zlib.gzip);

async function precompressFile(file: string): Promise<void> {
  const content = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${file}.br`, await compressWithBrotli(content, { params }));
  await writeFile(`${file}.gz`, await compressWithGzip(content, { level: zlib.constants.Z_BEST_COMPRESSION }));
}

/** Writes a `.br` and a `.gz` file beside each compressible file, so that no request has to compress one. */
export async function precompressDirectory(directory: string): Promise<void> {
  const files = (await readdir(directory, { recursive: true })).filter((file) => COMPRESSIBLE_FILE_PATTERN.test(file));
  await Promise.all(files.map((file) => precompressFile(path.join(directory, file))));
}
