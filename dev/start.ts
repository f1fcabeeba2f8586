import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import {
  assertServerInstalled,
  type BackendConfig,
  createBackendCommands,
  createBackendEnvironment,
  DATABASE_URL,
  SERVER_DIRECTORY,
  waitForResponse,
} from './backend';
import { readFreePort } from './ports';

/** Returns a directory outside the checkout, all of which Metro serves. */
function getDataDirectory(databaseUrl: string): string {
  if (!URL.canParse(databaseUrl)) {
    throw new Error(
      'DATABASE_URL is not a URL. Use the form postgresql://user:password@host/name',
    );
  }
  const { host, pathname } = new URL(databaseUrl);
  const hostHash = createHash('sha256').update(host).digest('hex').slice(0, 8);
  return path.join(homedir(), '.dawuro', `${pathname.slice(1)}-${hostHash}`);
}

async function readConfig(): Promise<BackendConfig> {
  return {
    databaseUrl: DATABASE_URL,
    dataDirectory: getDataDirectory(DATABASE_URL),
    apiPort: await readFreePort('API_PORT', 8000),
    sinkPort: await readFreePort('SINK_PORT', 8025),
    smtpPort: await readFreePort('SMTP_PORT', 8026),
    previewPort: await readFreePort('METRO_PORT', 8081),
  };
}

function prepareDatabase(config: BackendConfig, shouldSeed: boolean): void {
  const { status } = spawnSync(
    'python',
    ['-m', 'dev.prepare_database', ...(shouldSeed ? [] : ['--no-seed'])],
    {
      cwd: SERVER_DIRECTORY,
      env: createBackendEnvironment(config),
      stdio: 'inherit',
    },
  );
  // The script has printed the cause.
  if (status !== 0) process.exit(1);
}

function startProcesses(config: BackendConfig): void {
  const { api, worker, sink } = createBackendCommands(config);
  const options = {
    cwd: SERVER_DIRECTORY,
    env: createBackendEnvironment(config),
  };
  const metro = `react-native start --host localhost --port ${config.previewPort} --no-interactive`;
  concurrently(
    [
      {
        name: 'api',
        command: `${api} --reload --reload-dir dawuro --reload-include '*.html' --reload-include '*.css' --reload-include '*.svg' --reload-include '*.txt'`,
        ...options,
      },
      { name: 'worker', command: worker, ...options },
      { name: 'sink', command: sink, ...options },
      { name: 'metro', command: metro },
    ],
    {
      killOthersOn: ['success', 'failure'],
      padPrefix: true,
      prefixColors: ['auto'],
    },
  ).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

async function printAddressesWhenReady(config: BackendConfig): Promise<void> {
  const apiUrl = `http://localhost:${config.apiPort}`;
  const previewUrl = `http://localhost:${config.previewPort}/dev/preview/`;
  console.log('Building the preview. The first build takes about a minute.');
  await waitForResponse(`${previewUrl}main.bundle?platform=web`);
  await waitForResponse(`${apiUrl}/health`);
  console.log(`
Dawuro is running. Ctrl-C stops it. Test logins are in dev/README.md.

  Preview   ${previewUrl}?apiPort=${config.apiPort}
  Messages  http://localhost:${config.sinkPort}/
  API       ${apiUrl}/
`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'no-seed': { type: 'boolean' } } });
  assertServerInstalled();
  const config = await readConfig();
  mkdirSync(config.dataDirectory, { recursive: true });
  prepareDatabase(config, !values['no-seed']);
  startProcesses(config);
  await printAddressesWhenReady(config);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
