import type { CollectedMeta } from '~/types/details';

const KEY_ATTRIBUTES = ['property', 'name', 'http-equiv', 'itemprop'];
const OPEN_GRAPH_KEY = /^(og|article|book|profile|music|video):/i;

export function listMeta(): CollectedMeta[] {
  const items: CollectedMeta[] = [];
  for (const tag of document.querySelectorAll('meta[content]')) {
    const value = tag.getAttribute('content') ?? '';
    for (const key of new Set(KEY_ATTRIBUTES.map((name) => tag.getAttribute(name)))) {
      if (key) items.push({ group: OPEN_GRAPH_KEY.test(key) ? 'openGraph' : 'meta', key, value });
    }
  }
  const properties = {
    title: document.title,
    language: document.documentElement.lang,
    charset: document.characterSet,
    canonical: document.querySelector<HTMLLinkElement>('link[rel~="canonical" i][href]')?.href,
  };
  for (const [key, value] of Object.entries(properties)) if (value) items.push({ group: 'property', key, value });
  return items;
}

/** The icon that the page names, else the address at which browsers look for one. */
export function faviconUrl(): string | null {
  for (const rel of ['icon', 'apple-touch-icon']) {
    const icon = document.querySelector<HTMLLinkElement>(`link[rel~="${rel}" i][href]:not([href=""])`);
    if (icon) return /^(https?:|data:image\/)/.test(icon.href) ? icon.href : null;
  }
  return location.protocol.startsWith('http') ? `${location.protocol}//${location.host}/favicon.ico` : null;
}

export function referrerPolicy(): string | null {
  const tags = document.querySelectorAll<HTMLMetaElement>('meta[name="referrer" i]');
  return Array.from(tags, ({ content }) => content).join() || null;
}
