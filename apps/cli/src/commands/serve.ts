import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError, Option } from 'commander';

const BUILT_APP = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

interface Flags {
  port: number;
  host: string;
  data: string;
  web: string;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(text);
}

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if ('code' in error && error.code === 'EADDRINUSE')
    return 'That port is in use. Choose another with --port.';
  return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}

export function serveCommand(): Command {
  return new Command('serve')
    .description('run the backup server and the browser app')
    .addOption(
      new Option('--port <number>', 'port to listen on; 0 takes any free one')
        .env('BIKE_PORT')
        .argParser(parsePort)
        .default(8080),
    )
    .addOption(
      new Option('--host <address>', 'address to listen on; 0.0.0.0 for all')
        .env('BIKE_HOST')
        .default('127.0.0.1'),
    )
    .addOption(
      new Option('--data <dir>', 'folder for the database and the objects')
        .env('BIKE_DATA')
        .default('bike-data'),
    )
    .addOption(
      new Option('--web <dir>', 'the built browser app')
        .env('BIKE_WEB')
        .default(BUILT_APP, 'the one included'),
    )
    .addHelpText(
      'after',
      `
Environment (all optional):
  BIKE_SMTP_URL, BIKE_MAIL_FROM   send sign-in codes by mail instead of showing them here
  BIKE_ALLOW                      addresses and @domains that may sign in (default: all)
  BIKE_QUOTA                      storage for each rider (default: 10GB)
  BIKE_TRUST_PROXY                addresses of the reverse proxies in front
  BIKE_DATABASE_URL, BIKE_SECRET  use PostgreSQL
  BIKE_S3_BUCKET, BIKE_S3_REGION, BIKE_S3_ENDPOINT,
  BIKE_S3_ACCESS_KEY_ID, BIKE_S3_SECRET_ACCESS_KEY
                                  keep the objects in S3
  BIKE_LOG_LEVEL                  debug, info, warn, error or silent (default: info)`,
    )
    .action(async ({ port, host, data, web }: Flags, command: Command) => {
      const { serve } = await import('@bike/server/serve');
      await serve({ port, host, dataDir: data, webRoot: web }).catch((error: unknown) =>
        command.error(explain(error)),
      );
    });
}
