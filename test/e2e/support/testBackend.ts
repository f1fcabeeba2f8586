import {
  type ChildProcess,
  execFile,
  spawn,
  spawnSync,
} from 'node:child_process';
import { openSync, rmSync } from 'node:fs';
import { promisify } from 'node:util';
import {
  type BackendConfig,
  createBackendCommands,
  createBackendEnvironment,
  SERVER_DIRECTORY,
  waitForResponse,
} from '../../../dev/backend';

const PREPARE_DATABASE = ['-m', 'dev.prepare_database'];

function killProcessGroup({ pid, exitCode, signalCode }: ChildProcess): void {
  if (pid && exitCode === null && signalCode === null) {
    process.kill(-pid, 'SIGKILL');
  }
}

/** Starts the API, worker and sink on a new database, until this process exits. */
export async function startTestBackend(
  config: BackendConfig,
  { isSeeded, logPath }: { isSeeded: boolean; logPath: string },
): Promise<void> {
  const options = {
    cwd: SERVER_DIRECTORY,
    env: createBackendEnvironment(config),
  };
  const children: ChildProcess[] = [];
  // Unlike Playwright's teardown, this also runs after a failed or interrupted setup.
  process.once('exit', () => {
    children.forEach(killProcessGroup);
    spawnSync('python', [...PREPARE_DATABASE, '--drop'], options);
    rmSync(config.dataDirectory, { recursive: true, force: true });
  });
  process.on('SIGTERM', () => process.exit(1));
  process.on('SIGHUP', () => process.exit(1));

  const seedOption = isSeeded ? '--seed' : '--no-seed';
  await promisify(execFile)(
    'python',
    [...PREPARE_DATABASE, seedOption],
    options,
  );

  const log = openSync(logPath, 'a');
  const startup = new AbortController();
  for (const [name, command] of Object.entries(createBackendCommands(config))) {
    const child = spawn(command, {
      ...options,
      shell: true,
      detached: true,
      stdio: ['ignore', log, log],
    });
    child.once('exit', () =>
      startup.abort(new Error(`${name} exited; see ${logPath}`)),
    );
    children.push(child);
  }
  for (const port of [config.apiPort, config.sinkPort]) {
    await waitForResponse(`http://127.0.0.1:${port}/`, startup.signal);
  }
}
