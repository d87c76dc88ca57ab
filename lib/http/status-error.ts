import { PlainError } from '~/lib/errors';

/** The server answered, but not with the file. */
export class StatusError extends PlainError {
  constructor(readonly status: number) {
    super(`The server answered with status ${status}.`);
  }
}

/** Whether the server asks to be tried again later. */
export function isBusyStatus(status: number): boolean {
  return status === 429 || status === 503;
}
