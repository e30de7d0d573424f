import type { BuildOptions } from 'esbuild';
import { ROOT_DIRECTORY } from './paths';

/** esbuild options that bundle `sourceDirectory`/index.ts into its dist/. */
export function getFunctionsBuildOptions(sourceDirectory: string) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [`${sourceDirectory}/index.ts`],
    outfile: `${sourceDirectory}/dist/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Cloud Functions installs these from functions/package.json.
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  } satisfies BuildOptions;
}
