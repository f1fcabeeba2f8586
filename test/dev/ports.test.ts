import { once } from 'node:events';
import { createServer } from 'node:net';
import { readFreePort } from '../../dev/ports';

async function startServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: server.address().port };
}

afterEach(() => {
  delete process.env.TEST_PORT;
});

it('prefers the port in the environment to the default', async () => {
  const { server, port } = await startServer();
  await once(server.close(), 'close');
  process.env.TEST_PORT = String(port);

  expect(await readFreePort('TEST_PORT', 1)).toBe(port);
});

it('names the variable to set when the port is taken', async () => {
  const { server, port } = await startServer();

  const result = readFreePort('TEST_PORT', port).finally(() => server.close());

  await expect(result).rejects.toThrow('set TEST_PORT to another port');
});

it.each(['http', '0', '80.5', '65536'])('refuses the value %s', async value => {
  process.env.TEST_PORT = value;

  await expect(readFreePort('TEST_PORT', 1)).rejects.toThrow(
    `TEST_PORT is "${value}"`,
  );
});
