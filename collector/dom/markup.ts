import { renameShadowing } from '../unshadow/named-elements';

/** Parses HTML into a document that loads and runs nothing. Null where Trusted Types forbid parsing text. */
export function parseInert(markup: string): Document | null {
  try {
    const parsed = new DOMParser().parseFromString(markup, 'text/html');
    renameShadowing(parsed);
    return parsed;
  } catch {
    return null;
  }
}

/** Text with its character references, such as `&amp;`, written out. */
export function unescaped(text: string): string {
  if (!/&#?\w+;/.test(text)) return text;
  return parseInert(text.replaceAll('<', '&lt;'))?.body.textContent ?? text.replaceAll('&amp;', '&');
}
