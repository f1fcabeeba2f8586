import type { BackendConfig } from '../../../dev/backend';

/** Returns the addresses of the stack that the global setup started for this worker. */
export function getUrls() {
  const configs: BackendConfig[] = JSON.parse(process.env.E2E_BACKEND_CONFIGS!);
  const config = configs[Number(process.env.TEST_PARALLEL_INDEX)];
  return {
    api: `http://localhost:${config.apiPort}`,
    app: `http://localhost:${config.previewPort}/dev/preview/app.html`,
    sink: `http://localhost:${config.sinkPort}`,
    database: config.databaseUrl,
  };
}
