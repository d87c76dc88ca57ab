import { isRunnableType } from '~/lib/text/script-type';
import { utf8Length } from '~/lib/text/utf8';
import type { CollectedSource } from '~/types/details';

/** The page's stylesheets and scripts in document order, each address once. */
export function listSources(): CollectedSource[] {
  const sources: CollectedSource[] = [];
  const listed = new Set<string>();

  for (const element of document.querySelectorAll('link[rel~="stylesheet" i], style, script')) {
    const kind = element.localName === 'script' ? 'js' : 'css';
    if (kind === 'js' && !isRunnableType(element.getAttribute('type'))) continue;
    const attribute = kind === 'js' ? 'src' : 'href';
    if (element.getAttribute(attribute)?.trim() && element.localName !== 'style') {
      const url = (element as HTMLScriptElement & HTMLLinkElement)[attribute];
      if (url && !listed.has(url)) sources.push({ kind, url, sizeBytes: null, content: null });
      listed.add(url);
    } else {
      const content = element.textContent ?? '';
      if (content.trim()) sources.push({ kind, url: null, sizeBytes: utf8Length(content), content });
    }
  }
  return sources;
}
