// Typed, since the benchmark uses it too.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  child: ChildProcess;
  url: string;
  /** Known only to the process that made it. */
  setupKey: string | undefined;
  output(): string;
  /** Sets how far the server's clock is ahead, and resolves to its counters. */
  probe(clockAheadMs?: number): Promise<{ memoryBytes: number; fsyncs: number }>;
  /** Resolves to the exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs what `npm run server` runs, on a free port. Rejects with its output if it ends before it listens. */
export function startServerProcess(environment: Record<string, string>, args: string[] = []): Promise<ServerProcess> {
  const child = fork('server/main.ts', args, {
    execArgv: ['--import', 'tsx', '--import', './__tests__/sync/support/probe.mjs'],
    env: { ...process.env, DATABASE_URL: '', HOST: '', PORT: '0', ...environment },
    silent: true,
  });
  const closed = once(child, 'close');
  let output = '';

  return new Promise((resolve, reject) => {
    void closed.then(([status]) => reject(new Error(`Exit status ${status}: ${output}`)));
    child.stderr?.on('data', (text) => (output += text));
    child.stdout?.on('data', (text) => {
      output += text;
      const url = /listening on (\S+)\n/.exec(output)?.[1];
      if (!url) return;
      resolve({
        child,
        url: `${url}/`,
        setupKey: /^Set-up key: (\S+)/m.exec(output)?.[1],
        output: () => output,
        async probe(clockAheadMs = 0) {
          child.send({ clockAheadMs });
          return (await once(child, 'message'))[0];
        },
        async stop(signal = 'SIGTERM') {
          child.kill(signal);
          return (await closed)[0];
        },
      });
    });
  });
}
