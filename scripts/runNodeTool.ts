import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';
import { CommandError, registerCleanup, shutdownSignal } from './runCommand';

export type ToolOptions = {
  workingDirectory?: string;
  environment?: Record<string, string>;
  /** Discards stdout; stderr is still shown. */
  isQuiet?: boolean;
};

const TOOL_MODULES = {
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest',
  playwright: '@playwright/test/cli',
};

/** Runs a CLI from node_modules; rejects unless it exits with code 0. */
export async function runNodeTool(
  tool: keyof typeof TOOL_MODULES,
  args: string[],
  { workingDirectory = ROOT_DIRECTORY, environment, isQuiet }: ToolOptions = {},
): Promise<void> {
  shutdownSignal.throwIfAborted();
  const modulePath = require.resolve(TOOL_MODULES[tool]);
  const child = spawn(process.execPath, [modulePath, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['inherit', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  registerCleanup(() => {
    child.kill('SIGINT');
    return exited;
  });

  await exited;
  if (child.exitCode !== 0) {
    const status = child.signalCode ?? `exit code ${child.exitCode}`;
    throw new CommandError(`"${tool} ${args.join(' ')}" failed (${status}).`);
  }
}
