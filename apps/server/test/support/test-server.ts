import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SessionReply } from '@bike/protocol/auth';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import { signIn } from './client.ts';
import { type Mailbox, startMailbox } from './mailbox.ts';

export interface TestServerOptions {
  now?: () => number;
  quotaBytes?: number;
  webRoot?: string;
  port?: number;
  /** A folder that outlives the server, to start another on. Otherwise a temporary one is used. */
  dataDir?: string;
  /** Settings, by the names of their environment variables. */
  env?: Record<string, string>;
}

export interface TestServer {
  url: string;
  dataDir: string;
  mailbox: Mailbox;
  logLines: string[];
  lastCode(email: string): string;
  /** A second sign-in for one address must be a minute later on the server's clock. */
  signIn(email: string): Promise<SessionReply>;
  close(): Promise<void>;
}

/** The real server on loopback, sending its mail to a local SMTP server. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { now, quotaBytes, webRoot, port = 0, env } = options;
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), 'bike-server-')));
  const mailbox = await startMailbox();
  const logLines: string[] = [];

  async function cleanUp(): Promise<void> {
    await mailbox.close();
    if (!options.dataDir) await rm(dataDir, { recursive: true, force: true });
  }

  try {
    const server = await startServer({
      host: '127.0.0.1',
      port,
      dataDir,
      webRoot,
      now,
      settings: readSettings({
        BIKE_SMTP_URL: mailbox.smtpUrl,
        BIKE_ALLOW: '*',
        BIKE_QUOTA: quotaBytes?.toString(),
        ...env,
      }),
      show: (line) => logLines.push(line),
      logStream: { write: (line) => logLines.push(line) },
    });
    return {
      url: server.url,
      dataDir,
      mailbox,
      logLines,
      lastCode: (email) => mailbox.lastCode(email),
      signIn: (email) => signIn(server.url, email, () => mailbox.lastCode(email)),
      close: () => server.close().finally(cleanUp),
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
