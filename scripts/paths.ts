import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(__dirname);

/** Returns the absolute path of `segments`, relative to the repository root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}
