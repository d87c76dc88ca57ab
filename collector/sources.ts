import { isRunnableType } from '~/lib/text/script-type';
import { utf8Length } from '~/lib/text/utf8';
import type { CollectedSource } from '~/types/details';
import { absolute } from './images/candidates';

/** The addresses that a `<style>` imports. The app finds those of linked stylesheets when it fetches them. */
function importsOf(style: HTMLStyleElement): string[] {
  const rules = Array.from(style.sheet?.cssRules ?? []);
  return rules.flatMap((rule) => absolute((rule as Partial<CSSImportRule>).href, style.baseURI) ?? []);
}

/** The page's stylesheets and scripts in document order, each address once. */
export function listSources(): CollectedSource[] {
  const sources: CollectedSource[] = [];
  const listed = new Set<string>();

  for (const element of document.querySelectorAll('link[rel~="stylesheet" i], style, script')) {
    const kind = element.localName === 'script' ? 'js' : 'css';
    if (kind === 'js' && !isRunnableType(element.getAttribute('type'))) continue;
    const tag = {
      kind,
      errorStatus: null,
      charset: null,
      fallbackCharset: element.getAttribute('charset') || document.characterSet,
      referrerPolicy: (element as HTMLScriptElement).referrerPolicy || null,
    } as const;
    const addLinked = (url: string): void => {
      if (url && !listed.has(url)) sources.push({ ...tag, url, sizeBytes: null, content: null });
      listed.add(url);
    };
    const attribute = kind === 'js' ? 'src' : 'href';
    if (element.getAttribute(attribute)?.trim() && element.localName !== 'style') {
      addLinked((element as HTMLScriptElement & HTMLLinkElement)[attribute]);
    } else {
      const content = element.textContent ?? '';
      if (content.trim()) sources.push({ ...tag, url: null, sizeBytes: utf8Length(content), content });
      if (kind === 'css' && /@import/i.test(content)) importsOf(element as HTMLStyleElement).forEach(addLinked);
    }
  }
  return sources;
}
