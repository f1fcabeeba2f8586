/** An in-memory blob-util with the stricter behaviour of the two platforms. */
export const storedFiles = new Map<string, Buffer>();
const directories = new Set<string>();

beforeEach(() => {
  storedFiles.clear();
  directories.clear();
  directories.add('/cache').add('/tmp');
});

function createError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

function readStoredFile(path) {
  if (!storedFiles.has(path)) {
    throw createError('ENOENT', path);
  }
  return storedFiles.get(path);
}

/** Lists the file at `path`, or the files under it. */
function listPathsAt(path) {
  return [...storedFiles.keys()].filter(storedPath =>
    `${storedPath}/`.startsWith(`${path}/`),
  );
}

const fs = {
  dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
  exists: async path => listPathsAt(path).length > 0,
  stat: async path => ({ size: readStoredFile(path).length }),
  readFile: async (path, encoding) => readStoredFile(path).toString(encoding),
  async mkdir(path) {
    if (directories.has(path)) {
      throw createError('EEXIST', path);
    }
    directories.add(path);
  },
  async ls(directory) {
    if (!directories.has(directory)) {
      throw createError('ENOENT', directory);
    }
    return [...storedFiles.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1).split('/')[0]);
  },
  async mv(source, destination) {
    if (storedFiles.has(destination)) {
      throw createError('EEXIST', destination);
    }
    storedFiles.set(destination, readStoredFile(source));
    storedFiles.delete(source);
  },
  async unlink(path) {
    const paths = listPathsAt(path);
    if (paths.length === 0) {
      throw createError('EUNSPECIFIED', path);
    }
    paths.forEach(storedPath => storedFiles.delete(storedPath));
  },
  async slice(source, destination, start, end) {
    storedFiles.set(destination, readStoredFile(source).subarray(start, end));
  },
  async writeFile(path, data, encoding) {
    storedFiles.set(path, Buffer.from(data, encoding));
  },
  async appendFile(path, data, encoding) {
    const head = storedFiles.get(path) ?? Buffer.alloc(0);
    const tail =
      encoding === 'uri' ? readStoredFile(data) : Buffer.from(data, encoding);
    storedFiles.set(path, Buffer.concat([head, tail]));
  },
};

export default { fs, ios: { excludeFromBackupKey: jest.fn() } };
