import { fetch as expoFetch } from 'expo/fetch';
import { adaptFetch } from '~/lib/http/adapt-fetch';

/** `response.headers` throws on any other name, though browsers load the page. */
const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/;

export const fetch = adaptFetch(async (url, init) => {
  // Otherwise Android keeps replies on disk, cookies included, and may answer from them. For iOS, see plugins/.
  const headers = { ...init.headers, 'cache-control': 'no-store' };
  const { status, body, _rawHeaders } = await expoFetch(url, { ...init, headers });
  return { status, body, headers: new Headers(_rawHeaders.filter(([name]) => HEADER_NAME.test(name))) } as Response;
});
