import { fstatSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

const { stdout, stderr } = process;
// Each write hears of its own failure.
for (const stream of [stdout, stderr]) stream.on('error', () => undefined);

/** Resolves once all of the text is on standard output. */
export async function writeOutput(text: string): Promise<void> {
  // Node's stream for a file takes a short write, as on a full disk, for a whole one.
  if (fstatSync(stdout.fd).isFile()) writeFileSync(stdout.fd, text);
  else await promisify<string>(stdout.write.bind(stdout))(text);
}

/** A reader such as `head` may close the pipe once it has had enough. */
export function isClosedPipe(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'EPIPE';
}
