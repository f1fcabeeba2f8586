import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///dawuro';

export const VENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', 'bin');
const STARTUP_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 200;

export type BackendConfig = {
  databaseUrl: string;
  /** Holds the media files and the schedule of Celery beat. */
  dataDirectory: string;
  apiPort: number;
  sinkPort: number;
  smtpPort: number;
  previewPort: number;
};

export function assertServerInstalled(): void {
  // Poetry installs the project's own script last.
  if (!existsSync(path.join(VENV_BIN_DIRECTORY, 'dawuro'))) {
    throw new Error(
      "The server's packages are not in server/.venv. Run: poetry -P server install",
    );
  }
}

/** Returns the server's settings, with every message sent to the sink. */
export function createBackendEnvironment(
  config: BackendConfig,
): NodeJS.ProcessEnv {
  const webhookUrl = `http://127.0.0.1:${config.sinkPort}/webhook`;
  return {
    ...process.env,
    PATH: [VENV_BIN_DIRECTORY, process.env.PATH].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: config.databaseUrl,
    CELERY_BROKER_URL: config.databaseUrl.replace(
      /^postgres(ql)?:/,
      'sqla+postgresql+psycopg:',
    ),
    JWT_SECRET: 'development-only-4f9c1b7e2a6d8035c9e1f7b3a5d20846',
    PUBLIC_BASE_URL: `http://localhost:${config.apiPort}`,
    CORS_ORIGINS: JSON.stringify([`http://localhost:${config.previewPort}`]),
    MEDIA_DIRECTORY: path.join(config.dataDirectory, 'media'),
    BEAT_SCHEDULE_FILE: path.join(config.dataDirectory, 'beat-schedule'),
    OPERATOR_NAME: 'Dawuro Development',
    OPERATOR_EMAIL: 'operator@example.com',
    EMAIL_FROM: 'dawuro@example.com',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(config.smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: undefined,
    SMS_WEBHOOK_URL: webhookUrl,
    WHATSAPP_WEBHOOK_URL: webhookUrl,
    KANNEL_URL: undefined,
  };
}

/** Returns shell commands, to be run in `SERVER_DIRECTORY`. */
export function createBackendCommands(config: BackendConfig) {
  return {
    api: `uvicorn dawuro.main:create_app --factory --port ${config.apiPort} --ws-per-message-deflate false`,
    worker:
      'celery --quiet --app dawuro.worker worker --beat --schedule "$BEAT_SCHEDULE_FILE"',
    sink: `python -m dev.message_sink --http-port ${config.sinkPort} --smtp-port ${config.smtpPort}`,
  };
}

/** Resolves with the first response from `url`, whatever its status. */
export async function waitForResponse(
  url: string,
  signal?: AbortSignal,
): Promise<Response> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await fetch(url, { signal });
    } catch {
      signal?.throwIfAborted();
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}
