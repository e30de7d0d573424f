import path from 'node:path';
import { compressDirectory } from './compressDirectory';
import { runNodeTool, type ToolOptions } from './runNodeTool';

export type WebBuildOptions = {
  /** Shrinks the bundle by about 5%, in a slow step that Metro cannot cache. */
  treeShaking: boolean;
};

/** Disables the Expo CLI's network requests and its DevTools download. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const TREE_SHAKING_ENVIRONMENT = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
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
  { treeShaking }: WebBuildOptions,
): Promise<string> {
  const outputDirectory = path.join(projectDirectory, 'dist', 'web');
  console.log('Exporting the web build…');
  await runExpo(
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      workingDirectory: projectDirectory,
      environment: treeShaking ? TREE_SHAKING_ENVIRONMENT : {},
      isQuiet: true,
    },
  );
  await compressDirectory(outputDirectory);
  return outputDirectory;
}
