import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { MOBILE, ROOT } from './paths.ts';

/** Started through Node, since the shims in node_modules/.bin need a shell on Windows. */
export const TOOLS = {
  eslint: join(ROOT, 'node_modules/eslint/bin/eslint.js'),
  expo: join(ROOT, 'node_modules/expo/bin/cli'),
  jest: join(ROOT, 'node_modules/jest/bin/jest.js'),
  playwright: join(ROOT, 'node_modules/@playwright/test/cli.js'),
  prettier: join(ROOT, 'node_modules/prettier/bin/prettier.cjs'),
  tsc: join(ROOT, 'node_modules/typescript/bin/tsc'),
} as const;

export const TO_STDERR: SpawnOptions = { stdio: ['ignore', 2, 2] };

/** The child does not outlive this process. */
export function startNode(args: readonly string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const stop = (): boolean => child.kill();
  process.once('exit', stop);
  return child.once('exit', () => process.off('exit', stop));
}

export async function succeeded(child: ChildProcess): Promise<boolean> {
  const [code] = await once(child, 'exit');
  return code === 0;
}

/** Whether Node, given these arguments, succeeded. */
export function runNode(args: readonly string[], options: SpawnOptions = {}): Promise<boolean> {
  return succeeded(startNode(args, options));
}

export async function runExpo(
  args: readonly string[],
  env: NodeJS.ProcessEnv = {},
  cwd: string = MOBILE,
): Promise<void> {
  const offline = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
  if (!(await runNode([TOOLS.expo, ...args], { ...TO_STDERR, cwd, env: offline }))) {
    throw new Error(`expo ${args.join(' ')} failed. Its reason is above.`);
  }
}
