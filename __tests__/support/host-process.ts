import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Host } from '~/desktop/host/server';
import type { MappedHosts } from './network';

/** The desktop host in a process of its own. Closing it kills it, with no chance to finish anything. */
export async function spawnHost(dataFolder: string, hosts?: MappedHosts): Promise<Host> {
  const child = fork('__tests__/support/host-main.ts', [JSON.stringify({ dataFolder, hosts })], {
    execArgv: ['--require', 'tsx/cjs'],
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (!addresses?.appUrl) throw new Error('The host did not start.');
  return {
    ...addresses,
    async close() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
