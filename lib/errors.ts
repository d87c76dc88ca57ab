/** A failure whose message is written for the user. */
export class PlainError extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
