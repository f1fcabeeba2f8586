import { once } from 'node:events';
import { createServer } from 'node:net';

const MAX_PORT = 65_535;

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Reads a port from the environment, and throws if it is invalid or in use. */
export async function readFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variableName} is "${value}". Set it to a port from 1 to ${MAX_PORT}.`,
    );
  }
  // localhost can resolve to the IPv6 address.
  for (const host of ['127.0.0.1', 'localhost']) {
    if (!(await isPortFree(port, host))) {
      throw new Error(
        `Port ${port} is not available. Stop the program that uses it, or set ${variableName} to another port.`,
      );
    }
  }
  return port;
}
