import { z } from 'zod';

export const articleSchema = z.object({
  title: z.string(),
  articleFound: z.boolean(),
  articleText: z.string(),
  articleMarkdown: z.string(),
  /** The whole visible body, for "Whole page". Empty when no article was found, since `articleText` then holds it. */
  pageText: z.string(),
  wordCount: z.number(),
  author: z.string().nullable(),
  publishedAt: z.string().nullable(),
  direction: z.enum(['ltr', 'rtl']),
  nextPageUrl: z.string().nullable(),
  previousPageUrl: z.string().nullable().default(null),
});
export type Article = z.infer<typeof articleSchema>;
