import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { loadConfig, runBuild } from 'metro';
import serveStatic from 'serve-static';
import { PROJECT_DIRECTORY } from '../../../dev/backend';

async function buildBundle(): Promise<string> {
  const config = await loadConfig({ cwd: PROJECT_DIRECTORY });
  const { code } = await runBuild(
    { ...config, reporter: { update() {} } },
    {
      entry: 'dev/preview/main.tsx',
      platform: 'web',
      dev: false,
      minify: false,
    },
  );
  return code;
}

/** Serves the paths that Metro does, with a bundle that is built only once. */
export async function startPreviewServer(port: number): Promise<Server> {
  const bundle = Buffer.from(await buildBundle());
  const serveFile = serveStatic(PROJECT_DIRECTORY);
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/dev/preview/main.bundle')) {
      response.setHeader('Content-Type', 'text/javascript').end(bundle);
      return;
    }
    request.url = request.url?.replace(/^\/assets\//, '/');
    serveFile(request, response, () => response.writeHead(404).end());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
