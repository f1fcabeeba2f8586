import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_DIRECTORY = 'src/api/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => path.join(CLIENT_DIRECTORY, fileName));
  return [OPENAPI_PATH, ...clientPaths.sort()]
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('');
}

const previousContents = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
if (readGeneratedFiles() !== previousContents) {
  console.error(
    `${OPENAPI_PATH} or ${CLIENT_DIRECTORY} was out of date. Commit the regenerated files.`,
  );
  process.exitCode = 1;
}
