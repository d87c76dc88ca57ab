// What the app and the font specimen tell each other.
import { z } from 'zod';

export interface SpecimenState {
  /** The font file. */
  base64: string;
  /** As its `@font-face` rule has it: one weight, or a range. */
  weight: string;
}

export const specimenEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('height'), height: z.number() }),
  z.object({ type: z.literal('failed'), reason: z.enum(['unreadable', 'no-characters']) }),
]);
export type SpecimenEvent = z.infer<typeof specimenEventSchema>;
