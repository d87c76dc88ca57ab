import { randomUUID } from 'node:crypto';
import { itemKeysFor } from '~/lib/extraction/item-ids';
import { PARTS } from '~/types/extraction';
import { articlePage, PARAGRAPHS } from './page';

const NOT_DOWNLOADED = { localPath: null, downloadError: null };

const ITEM_DEFAULTS = {
  images: {
    src: 'https://journal.example/pear.png',
    width: 640,
    height: 480,
    alt: 'A pear',
    kind: 'img',
    inArticle: true,
    caption: null,
    variants: [],
    inlineData: null,
    referrerPolicy: null,
    errorStatus: null,
    format: null,
    bytes: null,
    ...NOT_DOWNLOADED,
  },
  links: {
    href: 'https://journal.example/archive',
    text: 'Archive',
    displayText: null,
    nameMissing: false,
    internal: true,
    type: 'web',
    rel: null,
    count: 1,
    inArticle: false,
    checkResult: null,
  },
  fonts: {
    family: 'Field Serif',
    weight: '400',
    style: 'normal',
    sourceUrl: null,
    format: null,
    used: true,
    failed: false,
  },
  sources: {
    kind: 'css',
    url: 'https://journal.example/site.css',
    sizeBytes: 120,
    content: null,
    fallbackCharset: 'UTF-8',
    charset: null,
    referrerPolicy: null,
    errorStatus: null,
    ...NOT_DOWNLOADED,
  },
  meta: { group: 'property', key: 'language', value: 'en' },
};

/** Defaults that follow from a row's other fields. */
const DERIVED = {
  images: ({ kind, alt }) => ({ altMissing: kind === 'img' && alt === null }),
  links: ({ text }) => ({ texts: text ? [text] : [] }),
};

/** A whole extraction. Each list in `overrides` needs only the fields of its rows that matter to the test. */
export function makeExtraction(overrides = {}) {
  const id = overrides.id ?? randomUUID();
  const title = overrides.title ?? 'Notes from the orchard';
  const rowsOf = (part) =>
    (overrides[part] ?? (part === 'resources' ? [] : [{}])).map((item, index) => ({
      ...ITEM_DEFAULTS[part],
      ...DERIVED[part]?.({ ...ITEM_DEFAULTS[part], ...item }),
      ...item,
      ...itemKeysFor(id, part, index),
    }));
  return {
    id,
    requestedUrl: 'https://journal.example/orchard',
    finalUrl: 'https://journal.example/orchard',
    statusCode: 200,
    headersStatus: null,
    desktop: false,
    textFonts: null,
    redirects: [],
    wall: null,
    title,
    articleFound: true,
    articleText: [title, ...PARAGRAPHS].join('\n\n'),
    articleMarkdown: [`# ${title}`, ...PARAGRAPHS].join('\n\n'),
    pageText: ['Home Archive', title, ...PARAGRAPHS].join('\n\n'),
    wordCount: 130,
    author: null,
    publishedAt: null,
    direction: 'ltr',
    nextPageUrl: null,
    previousPageUrl: null,
    faviconUrl: null,
    faviconPath: null,
    fetchedAt: '2026-10-01T09:30:00.000Z',
    partial: false,
    signIn: null,
    html: articlePage(),
    snapshot: null,
    headers: [{ name: 'content-type', value: 'text/html; charset=utf-8' }],
    userAgent: 'TestBrowser/1.0',
    referrerPolicy: 'strict-origin-when-cross-origin',
    unreadFrames: 0,
    structuredData: [],
    markup: { headings: [], linkTags: [], frames: [], invalidJsonLd: [] },
    requests: [],
    saved: false,
    importedTitle: null,
    addedAt: null,
    tags: [],
    updatedAt: '2026-10-01T09:30:00.000Z',
    deleted: false,
    ...overrides,
    ...Object.fromEntries(PARTS.map((part) => [part, rowsOf(part)])),
  };
}
