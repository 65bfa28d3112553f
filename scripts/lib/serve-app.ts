import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SetupError } from '../bootstrap/shell.js';
import { CLI } from './paths.ts';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Runs a `serve` command until it names the address that it listens on. */
export async function startServer(
  nodeArgs: readonly string[],
  { echo = false } = {},
): Promise<RunningServer> {
  const server = spawn(process.execPath, nodeArgs, { stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(server, 'close');
  if (echo) {
    server.stdout.pipe(process.stdout);
    server.stderr.pipe(process.stderr);
  }
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    const streams = [server.stdout, server.stderr];
    const read = (chunk: Buffer): void => {
      output += chunk.toString();
      const address = /(http:\/\/[^\s/"]+:\d+)\D/.exec(output);
      if (!address) return;
      for (const stream of streams) stream.off('data', read);
      resolve(address[1]);
    };
    for (const stream of streams) stream.on('data', read);
    closed.then(() => reject(new SetupError(`The server did not start.\n${echo ? '' : output}`)), reject);
  });
  return {
    url,
    async stop() {
      server.kill();
      await closed;
    },
  };
}

/** The app that APP_URL names, else the exported build on a real server with no data. */
export async function serveApp(): Promise<RunningServer> {
  if (process.env.APP_URL) return { url: process.env.APP_URL, stop: async () => {} };
  const data = mkdtempSync(join(tmpdir(), 'bike-server-'));
  const server = await startServer([CLI, 'serve', '--port', '0', '--data', data]);
  return {
    url: server.url,
    async stop() {
      await server.stop();
      rmSync(data, { recursive: true, force: true });
    },
  };
}
