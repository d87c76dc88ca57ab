// iOS joins the repeats of a header, Set-Cookie included.
export { splitJoinedCookies as headerRows } from '~/lib/http/cookies';
