import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import {
  assertServerInstalled,
  type BackendConfig,
  DATABASE_URL,
} from '../../../dev/backend';
import { startPreviewServer } from './previewServer';
import { startTestBackend } from './testBackend';

const PORTS_PER_BACKEND = 3;

async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

function createBackendConfig(
  [apiPort, sinkPort, smtpPort]: number[],
  previewPort: number,
): BackendConfig {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/dawuro_e2e_${randomBytes(6).toString('hex')}`;
  return {
    databaseUrl: databaseUrl.href,
    dataDirectory: mkdtempSync(path.join(tmpdir(), 'dawuro-e2e-')),
    apiPort,
    sinkPort,
    smtpPort,
    previewPort,
  };
}

/** Starts the preview, and one backend for each Playwright worker. */
export default async function startStack({
  metadata,
  projects,
  workers,
}: FullConfig) {
  assertServerInstalled();
  const [previewPort, ...backendPorts] = await findFreePorts(
    1 + workers * PORTS_PER_BACKEND,
  );
  const configs = Array.from({ length: workers }, () =>
    createBackendConfig(backendPorts.splice(0, PORTS_PER_BACKEND), previewPort),
  );
  const [{ outputDir }] = projects;
  mkdirSync(outputDir, { recursive: true });
  await Promise.all([
    startPreviewServer(previewPort),
    ...configs.map((config, index) =>
      startTestBackend(config, {
        isSeeded: metadata.isSeeded,
        logPath: path.join(outputDir, `backend-${index}.log`),
      }),
    ),
  ]);
  // The environment is how Playwright passes values to its worker processes.
  process.env.E2E_BACKEND_CONFIGS = JSON.stringify(configs);
}
