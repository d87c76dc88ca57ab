import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpathSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SOCKET_PREFIXES: Partial<Record<NodeJS.Platform, string>> = { linux: '\0', win32: '\\\\.\\pipe\\' };

const succeeds = (event: Promise<unknown>): Promise<boolean> => event.then(Boolean, () => false);

/** Takes a folder until this process ends. False if another run has it. A socket, unlike a file, ends with a kill. */
export async function lockFolder(root: string): Promise<boolean> {
  const name = `page-extract-${createHash('sha256').update(realpathSync(root)).digest('hex').slice(0, 16)}`;
  const prefix = SOCKET_PREFIXES[process.platform];
  const path = prefix ? prefix + name : join(tmpdir(), name);
  if (await succeeds(once(connect(path).unref(), 'connect'))) return false;
  if (!prefix) rmSync(path, { force: true });
  // Where no socket can be made, the run goes on without a lock.
  await succeeds(
    once(
      createServer((socket) => socket.end())
        .unref()
        .listen(path),
      'listening',
    ),
  );
  return true;
}
