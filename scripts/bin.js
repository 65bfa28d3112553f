#!/usr/bin/env node
// The `bike-trip-recorder` command of the installed package.
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findNode, handOver } from './bootstrap/node.js';
import { reportingSetupErrors } from './bootstrap/shell.js';

await reportingSetupErrors(async () => {
  const node = await findNode(join(homedir(), '.cache/bike-trip-recorder'));
  await handOver(node, fileURLToPath(new URL('../dist/main.js', import.meta.url)), process.argv.slice(2));
});
