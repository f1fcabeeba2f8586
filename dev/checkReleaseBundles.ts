// Builds the Android and iOS release bundles as the native builds do, and fails
// if one contains development code or exceeds the size limit.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 5 * 1024 * 1024;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the paths of the bundled modules, relative to the project root. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => relative('.', source));
}

function getCompilerCommand(): string[] {
  const { platform, arch } = process;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[platform]}`;
  // The Linux compiler is published for x86-64 only.
  return platform === 'linux' && arch !== 'x64'
    ? ['qemu-x86_64', compilerPath]
    : [compilerPath];
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const [command, ...commandArguments] = getCompilerCommand();
  execFileSync(command, [
    ...commandArguments,
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function checkReleaseBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;

  const developmentModules = buildBundle(platform, bundlePath).filter(path =>
    DEVELOPMENT_DIRECTORIES.includes(path.split(sep)[0]),
  );
  if (developmentModules.length > 0) {
    const paths = developmentModules.join(', ');
    throw new Error(`${platform} bundle has development modules: ${paths}`);
  }

  const byteCount = compileBytecode(bundlePath);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode size ${byteCount} bytes exceeds limit ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('android');
checkReleaseBundle('ios');
