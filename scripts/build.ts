import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { parseAppConfig } from '@/config/appConfig';
import {
  parseWebSettings,
  WEB_SETTING_NAMES,
} from '@/functions/web/webSettings';
import { exportWebBuild, runExpo } from './expo';
import { getFunctionsBuildOptions } from './functionsBuildOptions';
import { resolveProjectPath, ROOT_DIRECTORY } from './paths';
import { CommandError, runCommand } from './runCommand';

/** A build with no Firebase project (CI) is allowed; a misconfigured one is not. */
function validateSettings(): void {
  const environmentFile = resolveProjectPath('.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

  if (process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID) {
    parseAppConfig(process.env);
    parseWebSettings(process.env);
  } else {
    console.warn(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set: the bundles will compile but not start. See .env.example.',
    );
  }
}

async function exportNativeBundle(platform: 'ios' | 'android'): Promise<void> {
  // React Native ships no Hermes compiler for Linux on Arm.
  const lacksHermesCompiler =
    process.platform === 'linux' && process.arch === 'arm64';
  console.log(`Exporting the ${platform} bundle…`);
  await runExpo(
    [
      'export',
      `--platform=${platform}`,
      `--output-dir=dist/${platform}`,
      ...(lacksHermesCompiler ? ['--no-bytecode'] : []),
    ],
    { isQuiet: true },
  );
}

async function bundleFunctions(webBuildDirectory: string): Promise<void> {
  console.log('Bundling the functions…');
  const { metafile } = await build({
    ...getFunctionsBuildOptions('functions'),
    define: Object.fromEntries(
      WEB_SETTING_NAMES.map((name) => [
        `process.env.${name}`,
        JSON.stringify(process.env[name] ?? ''),
      ]),
    ),
    metafile: true,
  });
  const devInputs = Object.keys(metafile.inputs).filter((input) =>
    input.startsWith('dev/'),
  );
  if (devInputs.length > 0) {
    throw new CommandError(
      `The functions bundle must not import from dev/: ${devInputs.join(', ')}`,
    );
  }
  await cp(webBuildDirectory, resolveProjectPath('functions/dist/web'), {
    recursive: true,
  });
}

runCommand(async () => {
  validateSettings();
  for (const outputDirectory of ['dist', 'functions/dist']) {
    await rm(resolveProjectPath(outputDirectory), {
      recursive: true,
      force: true,
    });
  }
  const [webBuildDirectory] = await Promise.all([
    exportWebBuild(ROOT_DIRECTORY),
    exportNativeBundle('ios'),
    exportNativeBundle('android'),
  ]);
  await bundleFunctions(webBuildDirectory);
  console.log('Built dist/web, dist/ios, dist/android and functions/dist.');
});
