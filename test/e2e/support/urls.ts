import type { BackendConfig } from '../../../dev/backend';

/** Returns the addresses of the stack that the global setup started. */
export function getUrls() {
  const config: BackendConfig = JSON.parse(process.env.E2E_BACKEND_CONFIG!);
  return {
    api: `http://localhost:${config.apiPort}`,
    app: `http://localhost:${config.previewPort}/dev/preview/app.html`,
    sink: `http://localhost:${config.sinkPort}`,
    database: config.databaseUrl,
  };
}
