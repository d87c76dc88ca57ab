// What the app and the code viewer tell each other.
import { z } from 'zod';

export type CodeLanguage = 'html' | 'css' | 'js';

export interface CodeState {
  code: string;
  language: CodeLanguage;
  /** The system's text size. */
  fontScale: number;
  wrap: boolean;
  pretty: boolean;
  find: string;
}

/** Goes to the next or the previous match. */
export interface CodeCommand {
  step: 1 | -1;
}

export const codeEventSchema = z.discriminatedUnion('type', [
  /** The text is on screen. `failed` says that it could not be pretty-printed, and is shown as it came. */
  z.object({ type: z.literal('shown'), pretty: z.boolean(), failed: z.boolean(), lines: z.int() }),
  z.object({ type: z.literal('matches'), count: z.int(), current: z.int() }),
  z.object({ type: z.literal('scroll'), offset: z.number(), range: z.number() }),
]);
export type CodeEvent = z.infer<typeof codeEventSchema>;
