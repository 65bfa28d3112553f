import { join, resolve } from 'node:path';
import { type ServerOptions, startServer } from './server.ts';
import { readSettings } from './settings.ts';

/** Runs the server as this process's job: settings from its environment, until it is told to stop. */
export async function serve(
  options: Pick<ServerOptions, 'host' | 'port' | 'dataDir' | 'webRoot'>,
): Promise<void> {
  const settings = readSettings(process.env);
  const dataDir = resolve(options.dataDir);
  const server = await startServer({
    ...options,
    dataDir,
    settings,
    show: console.log,
    logStream: process.stderr,
  });

  // Under npm one Ctrl-C arrives twice, so a repeated signal must not cut the shutdown short.
  const stopAsked = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  console.log(`Bike Trip Recorder is at ${server.url}`);
  if (!settings.databaseUrl || !settings.s3) console.log(`Data is kept in ${dataDir}`);
  if (!settings.smtpUrl) {
    console.log(`No BIKE_SMTP_URL is set, so sign-in codes appear here and in ${join(dataDir, 'outbox')}`);
  }
  if (settings.allowed === 'existing') {
    console.log(
      'No BIKE_ALLOW is set, so nobody can make a new account. List addresses, or give * for everyone.',
    );
  }
  await stopAsked;
  await server.close();
}
