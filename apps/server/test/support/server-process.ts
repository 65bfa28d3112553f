import { spawn } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { SessionReply } from '@bike/protocol/auth';
import { signIn } from './client.ts';
import { type Output, outputOf, stop } from './processes.ts';

export const SERVER_MAIN = fileURLToPath(new URL('./server-main.ts', import.meta.url));

/** Much of a start is compiling, and the tests start many. */
const NODE_COMPILE_CACHE = join(tmpdir(), 'bike-compile-cache');

export interface ServerProcess {
  url: string;
  pid: number;
  output: Output;
  /** Reads the code from the terminal, so it serves for the first sign-in only. */
  signIn(email: string): Promise<SessionReply>;
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs `node ...args` with no settings but `env`, and waits for it to print its address. */
export async function startServerProcess(
  args: string[],
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, { env: { NODE_COMPILE_CACHE, ...env } });
  const output = outputOf(child);
  const [, url] = await output.waitFor(/is at (http:\S+)\n/);
  return {
    url,
    pid: child.pid ?? 0,
    output,
    signIn: (email) => signIn(url, email, async () => (await output.waitFor(/Sign-in code: (\d{6})/))[1]),
    stop: (signal) => stop(child, signal),
  };
}
