import { z } from 'zod';

/** What every child row of an extraction has beside its own fields. */
export const itemKeys = { id: z.string(), extractionId: z.string() };

/** The outcome of a download. Both `localPath` and `downloadError` are null until one is tried. */
export const downloadFields = { localPath: z.string().nullable(), downloadError: z.string().nullable() };
