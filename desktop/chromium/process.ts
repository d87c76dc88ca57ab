import { spawn } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';

const KEPT_LOG_LENGTH = 500;
const HAS_SHELL = process.platform !== 'win32';

/**
 * Chromium closes when its pipe does, so a shell around it can remove the profile (`$0`) even if we are killed.
 * Its helper processes write there a little longer, and `cat` waits for the last of them.
 */
const RUN_THEN_TIDY = '"$@" | cat >/dev/null; rm -rf "$0"';

export interface ChromiumProcess {
  toBrowser: Writable;
  fromBrowser: Readable;
  /** Resolves with the end of its log, once it and its profile have gone. */
  gone: Promise<string>;
  kill(): void;
}

/** Runs Chromium with a temporary profile, and its DevTools protocol on a pipe. */
export function spawnChromium(program: string, flags: string[]): ChromiumProcess {
  const profile = mkdtempSync(join(tmpdir(), 'page-extractor-engine-'));
  const parameters = [...flags, '--remote-debugging-pipe', `--user-data-dir=${profile}`];
  if (HAS_SHELL) parameters.unshift('-c', RUN_THEN_TIDY, profile, program);
  const child = spawn(HAS_SHELL ? '/bin/sh' : program, parameters, {
    // In a process group of its own, which Ctrl+C does not reach.
    detached: HAS_SHELL,
    stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'pipe'],
    // A crash report holds a page's memory, so it goes with the profile.
    env: { ...process.env, BREAKPAD_DUMP_LOCATION: profile },
  });
  let log = '';
  child.stderr?.on('data', (text) => (log = `${log}${text}`.slice(-KEPT_LOG_LENGTH)));
  child.on('error', ({ message }) => (log = message));

  return {
    toBrowser: child.stdio[3] as Writable,
    fromBrowser: child.stdio[4] as Readable,
    gone: new Promise((resolve) => child.on('close', resolve))
      .then(() => rm(profile, { recursive: true, force: true, maxRetries: 5 }))
      .then(() => log),
    kill() {
      const isRunning = child.exitCode === null && child.signalCode === null;
      if (child.pid && isRunning) process.kill(HAS_SHELL ? -child.pid : child.pid, 'SIGKILL');
    },
  };
}
