import { spawnSync } from 'node:child_process';

/** Something that the user must put right, said in one line and without a stack trace. */
export class SetupError extends Error {}

/** Progress goes to stderr, since stdout belongs to the command that was asked for. */
export function log(message) {
  console.error(message);
}

export function succeeds(command, args, options = {}) {
  return spawnSync(command, args, { stdio: ['ignore', 2, 2], ...options }).status === 0;
}

/** What a command prints, or undefined when it is missing or fails. */
export function outputOf(command, args) {
  const { status, stdout } = spawnSync(command, args, { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : undefined;
}

export async function reportingSetupErrors(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    log(error.message);
    process.exitCode = 1;
  }
}
