// Joins what the view knows of a response with what our own requests were told.
import { parseWebUrl } from '~/lib/address/parse-url';
import { isSuccess, locationOf } from '~/lib/http/request';
import type { Header } from '~/types/details';
import type { Extraction, Redirect } from '~/types/extraction';
import { isSameAddress, type LoadedDocument } from './view-history';

/** The response to one hop of a request of ours. */
export interface Answer {
  url: string;
  status: number;
  headers: Header[];
}

export type PageHead = Pick<Extraction, 'statusCode' | 'headers' | 'headersStatus' | 'redirects'>;

function redirectsTo(answer: Answer, target?: string): boolean {
  const location = locationOf(answer);
  return location !== null && isSameAddress(parseWebUrl(location, answer.url)?.href ?? '', target);
}

function redirectsAlong(trail: string[], answers: Answer[]): Redirect[] {
  return trail.slice(0, -1).flatMap((url, index) => {
    const next = trail[index + 1];
    const status = answers.findLast((answer) => isSameAddress(answer.url, url) && redirectsTo(answer, next))?.status;
    const isReload = !status && isSameAddress(url, next);
    return isReload ? [] : { url, status: status ?? null };
  });
}

/** The status is the view's. The headers are those of our last answer with that status, or else of our last one. */
export function pageHead({ url, status, trail }: LoadedDocument, answers: Answer[]): PageHead {
  const own = answers.filter((answer) => isSameAddress(answer.url, url));
  const matching = own.findLast((answer) =>
    status === null ? isSuccess(answer.status) && !isNoContent(answer) : answer.status === status,
  );
  const other = matching ? undefined : own.at(-1);
  return {
    statusCode: status ?? matching?.status ?? 200,
    headers: (matching ?? other)?.headers ?? [],
    headersStatus: other?.status ?? null,
    redirects: redirectsAlong(trail, answers),
  };
}

export function isNoContent({ status }: Answer): boolean {
  return status === 204 || status === 205;
}
