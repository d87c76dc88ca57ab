// The spec's stand-in: `fetchPage(url)` returns canned HTML, status and headers, and no engine runs.
import { encodeFrames, STATUS_CALL } from '~/lib/text/frames';

export function cannedFetch(fetchPage) {
  return async ({ url }) => {
    const { status, headers } = fetchPage(url);
    return {
      status,
      headers: Object.entries(headers).map(([name, value]) => ({ name, value })),
      read: async () => null,
    };
  };
}

export function makeStatus(overrides = {}) {
  return {
    documentId: 'first',
    url: 'https://journal.example/',
    loadedUrl: 'https://journal.example/',
    responseStatus: null,
    contentType: 'text/html',
    documentCookie: '',
    phase: 'complete',
    hasContent: true,
    isBlank: false,
    hasScripts: false,
    watchedLate: false,
    watchesScroll: false,
    usesSpriteFiles: false,
    pendingWork: 0,
    activity: 0,
    grewByScript: false,
    refreshSeconds: null,
    overLimit: null,
    ...overrides,
  };
}

/**
 * Makes a function that runs an injected script as the loaded page at `url` would, posting its answers to `post`.
 * On Android, the page's own script has run before the watcher.
 */
export function cannedDocument(fetchPage, url, post, system = 'ios') {
  const status = { url, loadedUrl: url, documentId: url, hasScripts: true, watchedLate: system === 'android' };
  const text = {
    title: 'Canned',
    articleFound: true,
    articleText: 'Canned',
    articleMarkdown: '# Canned',
    pageText: '',
    wordCount: 1,
  };
  const unknown = { author: null, publishedAt: null, nextPageUrl: null, faviconUrl: null, referrerPolicy: null };
  const lists = {
    images: [],
    links: [],
    sources: [],
    meta: [],
    fontRules: [],
    unreadStylesheets: [],
    wall: null,
    documentFonts: [],
  };
  const rest = { direction: 'ltr', contentType: 'text/html', userAgent: 'Test', unreadFrames: 0 };
  const collector = {
    collect: () => ({ ...text, ...unknown, ...lists, ...rest, url, html: fetchPage(url).html }),
    snapshot: () => ({ snapshot: { added: '', pieces: [0, fetchPage(url).html.length] }, resources: [] }),
    probeScroll: () => false,
    planScroll: () => false,
    planRows: () => false,
  };
  const send = (token, callId, body) =>
    encodeFrames(token, callId, JSON.stringify(body)).forEach((frame) => post(frame));
  const watcher = {
    report: (token) => send(token, STATUS_CALL, { value: makeStatus(status) }),
    answer: (token, callId, produce) => send(token, callId, { value: produce() }),
  };
  return (script) => new Function('window', '__pageWatcher', script)({ pageCollector: collector }, watcher);
}
