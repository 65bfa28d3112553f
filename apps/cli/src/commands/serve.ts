import { fileURLToPath } from 'node:url';
import { i18n } from '@bike/messages/i18n';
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
    throw new InvalidArgumentError(i18n.t('Give a number from 0 to 65535.'));
  return Number(text);
}

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if ('code' in error && error.code === 'EADDRINUSE')
    return i18n.t('That port is in use. Choose another with --port.');
  return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}

function environmentHelp(): string {
  const variables: [names: string[], meaning: string][] = [
    [['BIKE_SMTP_URL', 'BIKE_MAIL_FROM'], i18n.t('send sign-in codes by mail instead of showing them here')],
    [
      ['BIKE_ALLOW'],
      i18n.t('addresses and @domains that may sign in, or * for everyone; with SMTP, new accounts need it'),
    ],
    [['BIKE_QUOTA'], i18n.t('storage for each rider (default: 10GB)')],
    [['BIKE_TRUST_PROXY'], i18n.t('addresses of the reverse proxies in front')],
    [['BIKE_DATABASE_URL', 'BIKE_SECRET'], i18n.t('use PostgreSQL')],
    [['BIKE_S3_BUCKET', 'BIKE_S3_REGION', 'BIKE_S3_ENDPOINT,'], ''],
    [['BIKE_S3_ACCESS_KEY_ID', 'BIKE_S3_SECRET_ACCESS_KEY'], ''],
    [[], i18n.t('keep the objects in S3')],
    [['BIKE_LOG_LEVEL'], i18n.t('debug, info, warn, error or silent (default: info)')],
  ];
  const lines = variables.map(([names, meaning]) => `  ${names.join(', ').padEnd(32)}${meaning}`.trimEnd());
  return ['', i18n.t('Environment (all optional):'), ...lines].join('\n');
}

export function serveCommand(): Command {
  return new Command('serve')
    .description(i18n.t('run the backup server and the browser app'))
    .addOption(
      new Option('--port <number>', i18n.t('port to listen on; 0 takes any free one'))
        .env('BIKE_PORT')
        .argParser(parsePort)
        .default(8080),
    )
    .addOption(
      new Option('--host <address>', i18n.t('address to listen on; 0.0.0.0 for all'))
        .env('BIKE_HOST')
        .default('127.0.0.1'),
    )
    .addOption(
      new Option('--data <dir>', i18n.t('folder for the database and the objects'))
        .env('BIKE_DATA')
        .default('bike-data'),
    )
    .addOption(
      new Option('--web <dir>', i18n.t('the built browser app'))
        .env('BIKE_WEB')
        .default(BUILT_APP, i18n.t('the one included')),
    )
    .addHelpText('after', environmentHelp())
    .action(async ({ port, host, data, web }: Flags, command: Command) => {
      const { serve } = await import('@bike/server/serve');
      await serve({ port, host, dataDir: data, webRoot: web }).catch((error: unknown) =>
        command.error(explain(error)),
      );
    });
}
