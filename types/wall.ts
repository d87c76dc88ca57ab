import { z } from 'zod';

/** What a page shows in place of its content. */
export const wallSchema = z.enum(['sign-in', 'consent', 'bot-check']);
export type Wall = z.infer<typeof wallSchema>;
