import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Asks again and again, for things that announce nothing. */
export async function until<T>(what: string, probe: () => T | Promise<T>): Promise<NonNullable<T>> {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await setTimeout(10)) {
    const found = await probe();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

const hasExited = (child: ChildProcess): boolean => child.exitCode !== null || child.signalCode !== null;

export interface Output {
  text(): string;
  waitFor(pattern: RegExp): Promise<RegExpExecArray>;
}

export function outputOf(child: ChildProcess): Output {
  let text = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (data) => (text += String(data)));
  return {
    text: () => text,
    waitFor: (pattern) =>
      until(String(pattern), () => {
        const match = pattern.exec(text);
        if (!match && hasExited(child)) throw new Error(`The process ended:\n${text}`);
        return match;
      }),
  };
}

/** Resolves to the exit code. */
export async function stop(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'close');
  }
  return child.exitCode;
}

export async function stopAndRemove(child: ChildProcess, signal: NodeJS.Signals, dir: string): Promise<void> {
  await stop(child, signal);
  await rm(dir, { recursive: true, force: true });
}
