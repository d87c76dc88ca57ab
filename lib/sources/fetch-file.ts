import { withRequestScope } from '~/lib/async/interruption';
import { readBody } from '~/lib/http/body';
import { isSuccess, request, type PageAccess } from '~/lib/http/request';
import { StatusError } from '~/lib/http/status-error';
import type { Header } from '~/types/details';
import type { Fetch } from '~/types/platform';
import { SOURCE_TIMEOUT_MS } from './source-text';

/** Reads one of a page's files into memory. */
export function fetchFile(
  fetch: Fetch,
  url: string,
  access: PageAccess,
  signal?: AbortSignal,
): Promise<{ bytes: Uint8Array; headers: Header[] }> {
  return withRequestScope(SOURCE_TIMEOUT_MS, signal, async (scope) => {
    const response = await request(fetch, url, { access, scope });
    if (!isSuccess(response.status)) throw new StatusError(response.status);
    return { bytes: await readBody(response), headers: response.headers };
  });
}
