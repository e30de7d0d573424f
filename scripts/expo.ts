import { cp } from 'node:fs/promises';
import path from 'node:path';
import { COVER_IMAGE_DIRECTORY } from '@/constants/invitationPage';
import { compressDirectory } from './compressDirectory';
import { resolveProjectPath } from './paths';
import { runNodeTool, type ToolOptions } from './runNodeTool';

/** Disables the Expo CLI's network requests and its DevTools download. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpo(
  args: string[],
  options: ToolOptions = {},
): Promise<void> {
  return runNodeTool('expo', args, {
    ...options,
    environment: { ...OFFLINE_ENVIRONMENT, ...options.environment },
  });
}

/**
 * Exports and precompresses the web build of the Expo project in
 * `projectDirectory`. Returns the output directory.
 */
export async function exportWebBuild(
  projectDirectory: string,
): Promise<string> {
  const outputDirectory = path.join(projectDirectory, 'dist', 'web');
  console.log('Exporting the web build…');
  await runExpo(
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      workingDirectory: projectDirectory,
      isQuiet: true,
    },
  );
  await cp(
    resolveProjectPath('assets/covers'),
    path.join(outputDirectory, COVER_IMAGE_DIRECTORY),
    { recursive: true },
  );
  await compressDirectory(outputDirectory);
  return outputDirectory;
}
