import { serve } from '../../src/serve.ts';

await serve({ host: '127.0.0.1', port: 0, dataDir: process.argv[2] });
