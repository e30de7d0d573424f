import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|wasm)$/;

const compressBrotli = promisify(brotliCompress);
const compressGzip = promisify(gzip);

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await compressBrotli(content));
  await writeFile(
    `${filePath}.gz`,
    await compressGzip(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

/** Writes a `.br` and a `.gz` file beside each compressible file in `directory`. */
export async function compressDirectory(directory: string): Promise<void> {
  const relativePaths = await readdir(directory, { recursive: true });
  await Promise.all(
    relativePaths
      .filter((relativePath) => COMPRESSIBLE_FILE_PATTERN.test(relativePath))
      .map((relativePath) => compressFile(path.join(directory, relativePath))),
  );
}
