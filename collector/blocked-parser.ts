// A script that never arrives blocks the parser for good, and a page can neither skip it nor see the HTML behind it.
// So the HTML is fetched again and parsed under a policy that forbids what it was waiting for.
import { parseInert } from './dom/markup';
import { unshadowed } from './unshadow/named-elements';

interface TrustedTypes {
  createPolicy<Rules>(name: string, rules: Rules): Rules;
}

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

/** The HTML in the form that Trusted Types ask for. Null if the page allows only policies of its own. */
function trusted(html: string): string | null {
  const { trustedTypes } = window as { trustedTypes?: TrustedTypes };
  try {
    return (
      trustedTypes?.createPolicy('page-extractor', { createHTML: (text: string) => text }).createHTML(html) ?? html
    );
  } catch {
    return null;
  }
}

/** Replaces the document by these bytes, or by those that `fetchSource` kept, unless it already has as much text. */
export function parseAgain(policy: string, base64: string | null): void {
  const bytes = base64 === null ? source : Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const html = trusted(new TextDecoder(document.characterSet).decode(bytes));
  if (!html || (document.body && countLetters(parseInert(html)) <= countLetters(document))) return;
  // A policy outlasts its tag, so the HTML needs no editing.
  document.head.append(
    Object.assign(document.createElement('meta'), { httpEquiv: 'Content-Security-Policy', content: policy }),
  );
  const page = unshadowed(document);
  page.open();
  page.write(html);
  page.close();
}
