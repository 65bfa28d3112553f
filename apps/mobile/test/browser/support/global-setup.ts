import { serveApp } from '../../../../../scripts/lib/serve-app.ts';

export default async function globalSetup() {
  const app = await serveApp();
  process.env.APP_URL = app.url;
  return app.stop;
}
