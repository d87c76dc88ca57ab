import { z } from 'zod';

/** What every child row of an extraction has beside its own fields. */
export const itemKeys = { id: z.string(), extractionId: z.string() };

/** The `referrerpolicy` of the element that names a file, which outranks the page's. */
export const referrerPolicySchema = z.string().nullable().default(null);

/** The error status that a file's server answered with when it was measured, else null. */
export const errorStatusSchema = z.int().nullable().default(null);

/** The outcome of a download. Both `localPath` and `downloadError` are null until one is tried. */
export const downloadFields = { localPath: z.string().nullable(), downloadError: z.string().nullable() };
