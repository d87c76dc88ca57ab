// The ways in which a result can fall short of the page that was asked for.
import { isSuccess } from '~/lib/http/request';
import type { Extraction, ExtractionSummary } from '~/types/extraction';

export const WALL_NAMES = { 'sign-in': 'Sign-in wall', consent: 'Consent wall', 'bot-check': 'Bot check' };

/** Whether something else stands in place of the page's content. Such a result is never saved automatically. */
export function isErrorPage({ statusCode, wall }: Pick<ExtractionSummary, 'statusCode' | 'wall'>): boolean {
  return !isSuccess(statusCode) || wall !== null;
}

/** A short label for each way in which the result falls short. */
export function warningsOf({ statusCode, wall, partial }: ExtractionSummary): string[] {
  return [
    ...(isSuccess(statusCode) ? [] : [`Status ${statusCode}`]),
    ...(wall ? [WALL_NAMES[wall]] : []),
    ...(partial ? ['Partly loaded'] : []),
  ];
}

/** What to say where the headers are not those of the page that was read. */
export function headersNotice({
  headers,
  headersStatus,
  statusCode,
}: Extraction): { title: string; description: string } | null {
  const reason = 'Headers take a request of their own, which the server';
  if (headersStatus !== null) {
    return {
      title: 'These headers come from another answer',
      description: `The page came with status ${statusCode}. ${reason} answered with ${headersStatus}.`,
    };
  }
  return headers.length ? null : { title: 'The headers are unknown', description: `${reason} did not answer.` };
}

export const PARTIAL_NOTICE = 'The page was only partly loaded, so some of it may be missing.';

/** The name for a shared file that has no place inside for `PARTIAL_NOTICE`. */
export function markIfPartial({ partial }: Pick<ExtractionSummary, 'partial'>, name: string): string {
  return partial ? `(Partly loaded) ${name}` : name;
}
