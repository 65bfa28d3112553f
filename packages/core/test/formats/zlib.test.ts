import { test } from 'node:test';
import { nodeZlib } from '../../src/node/zlib.ts';
import { ZLIB_CONTRACT } from '../support/zlib-contract.ts';

for (const [name, check] of Object.entries(ZLIB_CONTRACT)) test(name, () => check(nodeZlib));
