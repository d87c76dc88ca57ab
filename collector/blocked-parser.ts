// A script that never arrives blocks the parser for good, and a page can neither skip it nor see the HTML behind it.
// So the HTML is fetched again and parsed with scripts forbidden.
import { parseInert } from './dom/markup';
import { unshadowed } from './unshadow/named-elements';

const NO_SCRIPTS = { httpEquiv: 'Content-Security-Policy', content: "script-src 'none'" };

let source: ArrayBuffer | undefined;

/** Keeps the page's HTML, from the cache if it is there. False if it can't be had with the page's own status. */
export async function fetchSource(url: string, status: number): Promise<boolean> {
  const response = await fetch(url, { cache: 'force-cache', headers: { accept: 'text/html,*/*' } }).catch(() => null);
  if (response?.status === status && !response.redirected) source = await response.arrayBuffer();
  return source !== undefined;
}

function countLetters(page: Document | null): number {
  const letters = (node?: Node): number => node?.textContent?.replace(/\s+/g, '').length ?? 0;
  const unseen = page?.body?.querySelectorAll(':is(script, style, noscript):not(noscript *)') ?? [];
  return [...unseen].reduce((count, element) => count - letters(element), letters(page?.body));
}

/** Replaces the document by these bytes, or by those that `fetchSource` kept, unless it already has as much text. */
export function parseWithoutScripts(base64: string | null): void {
  const bytes = base64 === null ? source : Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const html = new TextDecoder(document.characterSet).decode(bytes);
  if (document.body && countLetters(parseInert(html)) <= countLetters(document)) return;
  // A policy outlasts its tag, so the HTML needs no editing.
  document.head.append(Object.assign(document.createElement('meta'), NO_SCRIPTS));
  const page = unshadowed(document);
  page.open();
  page.write(html);
  page.close();
}
