// The entry of every npm script: `node scripts/run.js TASK [ARGS]` runs scripts/tasks/TASK.ts.
// This file and scripts/bootstrap run on Node 20 with nothing installed, so they are plain JavaScript.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findNode, handOver } from './bootstrap/node.js';
import { ensurePackages } from './bootstrap/packages.js';
import { reportingSetupErrors } from './bootstrap/shell.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const [task, ...args] = process.argv.slice(2);

// Only `prepare` runs when the package is installed from a git URL, but a developer's `npm install` runs it too.
const {
  npm_lifecycle_event: event,
  npm_command: command,
  npm_config_local_prefix: project = '',
} = process.env;
if (event === 'prepare' && !['pack', 'publish'].includes(command) && join(project, '/') === root)
  process.exit();

// npm passes a signal to the shell that it started, which dies without passing it on.
const shell = process.ppid;
if (event) setInterval(() => process.ppid !== shell && process.kill(process.pid), 500).unref();

await reportingSetupErrors(async () => {
  const node = await findNode(join(root, '.cache'));
  await ensurePackages(root, node);
  await handOver(node, join(root, 'scripts/tasks', `${task}.ts`), args);
});
