import { fetch as expoFetch } from 'expo/fetch';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import type { Fetch } from '~/types/platform';
import { headerRows } from './header-rows';
import { nativeAddress } from './native-address';

/** Browsers ignore a header with any other name. */
const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/;

const send = adaptFetch(async (url, init) => {
  // Otherwise Android keeps replies on disk, cookies included, and may answer from them. For iOS, see plugins/.
  const headers = { ...init.headers, 'cache-control': 'no-store' };
  // `response.headers` would join repeats, and throw on a malformed name.
  const { status, body, _rawHeaders } = await expoFetch(nativeAddress(url), { ...init, headers });
  return { status, body, headers: _rawHeaders.filter(([name]) => HEADER_NAME.test(name)) };
});

export const fetch: Fetch = async (request, signal) => {
  const response = await send(request, signal);
  return { ...response, headers: headerRows(response.headers) };
};
