import { z } from 'zod';
import { validateAddress } from '~/lib/address/validate';
import { messageOf } from '~/lib/errors';
import { parseTags } from '~/lib/library/tags';
import { PAGE_LIMIT } from '~/types/site';
import { PAGE_LIMIT_RULE, readPageLimit } from './page-limit';

export const siteFormSchema = z.object({
  address: z.string().superRefine((typed, context) => {
    const { error } = validateAddress(typed);
    if (error) context.addIssue(error);
  }),
  maxPages: z
    .string()
    .transform(readPageLimit)
    .pipe(z.number(`Enter ${PAGE_LIMIT_RULE}.`)),
  tags: z.string().transform((typed, context) => {
    try {
      return parseTags(typed);
    } catch (error) {
      context.addIssue(messageOf(error));
      return z.NEVER;
    }
  }),
});

/** "Add a whole site", as typed. */
export type SiteForm = z.input<typeof siteFormSchema>;

export const EMPTY_SITE_FORM: SiteForm = { address: '', maxPages: String(PAGE_LIMIT.default), tags: '' };
