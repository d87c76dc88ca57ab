import { isRunnableType } from '~/lib/text/script-type';
import { MAX_DEPTH, MAX_HTML_BYTES, MAX_NODES } from '~/types/limits';
import type { PageStatus } from '~/types/messages';
import { isElement, isText } from '../dom/flat-tree';
import { nativeGlobals } from '../unshadow/builtins';
import { unshadowed } from '../unshadow/named-elements';
import { addsContent, NEVER_SHOWN, watchAddedScripts } from './additions';
import { watchHeadStart } from './head-start';
import { watchPhase } from './phase';
import { watchScrollInterest } from './pictures';
import { watchWork } from './work';

/** Less text than this is a spinner, a notice or a menu. */
const CONTENT_LETTERS = 120;
const PAGE_FRAME = `${NEVER_SHOWN}, nav, header, footer, aside`;
/** Scans take at most one part in this many of a loading page's time. */
const SCAN_PAUSE = 8;

/** Whether `root` has this many letters outside the elements that match `skipped`. */
function hasLetters(root: Node | null, wanted: number, skipped: string): boolean {
  let letters = 0;
  function visit(parent: Node, depth: number): boolean {
    if (depth > MAX_DEPTH) return false;
    for (let child = parent.firstChild; child && letters < wanted;) {
      const node = unshadowed(child);
      child = node.nextSibling;
      if (isText(node)) letters += node.data.trim().length;
      if (!isElement(node) || node.matches(skipped)) continue;
      if (!node.shadowRoot || !visit(node.shadowRoot, depth + 1)) visit(node, depth + 1);
    }
    return letters >= wanted;
  }
  return root !== null && visit(root, 0);
}

function documentCookie(): string {
  try {
    return unshadowed(document).cookie;
  } catch {
    // A sandboxed document may not read its cookies.
    return '';
  }
}

function refreshSeconds(): number | null {
  const content = unshadowed(document).querySelector<HTMLMetaElement>(
    'meta[http-equiv="refresh" i]:not(noscript *)',
  )?.content;
  const seconds = /^\s*(\d+)[\d.]*\s*[;,\s]\s*\S/.exec(content ?? '')?.[1];
  return seconds === undefined ? null : +seconds;
}

/** What takes a pass over the whole document. */
interface PageScan extends Pick<
  PageStatus,
  'hasContent' | 'isBlank' | 'hasScripts' | 'usesSpriteFiles' | 'refreshSeconds'
> {
  textLength: number;
  nodes: number;
}

function scan(): PageScan {
  const page = unshadowed(document);
  const { body, documentElement, images, scripts } = page;
  const hasContent = hasLetters(body, CONTENT_LETTERS, PAGE_FRAME);
  return {
    hasContent,
    isBlank: !hasContent && images.length === 0 && !hasLetters(body, 1, NEVER_SHOWN),
    hasScripts:
      body?.hasAttribute('onload') || [].some.call(scripts, (script: HTMLScriptElement) => isRunnableType(script.type)),
    usesSpriteFiles: page.querySelector('use[*|href]:not([*|href^="#"])') !== null,
    refreshSeconds: refreshSeconds(),
    textLength: documentElement?.textContent?.length ?? 0,
    // The engine counts these without making an object for each.
    nodes: page.evaluate('count(descendant::node())', document).numberValue,
  };
}

/** Starts watching the document, and makes a function that says how it stands. */
export function watchStatus(documentId: string): () => PageStatus {
  const { Math, MutationObserver, performance } = nativeGlobals();
  const page = unshadowed(document);
  const firstUrl = location.href;
  const headStart = watchHeadStart();
  const watchedLate = headStart !== null;
  const work = watchWork();
  const watchesScroll = watchScrollInterest();
  const readPhase = watchPhase();
  let scanned = scan();
  let scanDue = 0;
  let changed = true;
  // Only a new high counts as growth, so that a clock or a carousel doesn't keep a page unsettled.
  let largestText = 0;
  let growths = 0;
  let growthsWhenParsed = Infinity;
  let isFilledByScript = false;

  function refresh(): void {
    const start = performance.now();
    scanned = scan();
    // On a huge page, scans at every report would leave the parser no time.
    scanDue = start + (performance.now() - start) * SCAN_PAUSE;
    changed = page.readyState === 'loading';
    if (scanned.textLength > largestText) growths++;
    largestText = Math.max(largestText, scanned.textLength);
  }

  function onParsed(): void {
    refresh();
    growthsWhenParsed = growths;
    isFilledByScript = !scanned.hasContent;
    // Not before, or the parser would make a record for every node.
    new MutationObserver((records) => {
      changed = true;
      isFilledByScript ||= records.some(addsContent);
      if (page.readyState === 'complete') watchAddedScripts(records, work);
    }).observe(document, { childList: true, characterData: true, subtree: true });
  }

  if (page.readyState === 'loading') page.addEventListener('readystatechange', onParsed, { once: true });
  else onParsed();
  // The old document keeps answering until the next one arrives.
  nativeGlobals().EventTarget.prototype.addEventListener.call(window, 'beforeunload', () => void work.begin());

  return () => {
    // A shell may be filled inside a shadow root, whose changes are not observed.
    const isStale = changed || !scanned.hasContent;
    if (isStale && (performance.now() >= scanDue || page.readyState === 'complete')) refresh();
    const { textLength, nodes, ...found } = scanned;
    const [timing] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
    const overLimit = textLength > MAX_HTML_BYTES ? 'html' : nodes > MAX_NODES ? 'nodes' : null;
    return {
      ...found,
      documentId,
      url: location.href,
      loadedUrl: (watchedLate && timing?.name) || firstUrl,
      responseStatus: timing?.responseStatus || null,
      contentType: page.contentType,
      documentCookie: documentCookie(),
      // A layout would delay the refusal.
      phase: overLimit ? page.readyState : readPhase(),
      // A script may have removed its own element.
      hasScripts: found.hasScripts || watchedLate || work.pending + work.finished > 0,
      watchedLate,
      watchesScroll: headStart?.watchesScroll || watchesScroll(),
      pendingWork: work.pending + (headStart?.mayBeWorking() ? 1 : 0),
      activity: work.finished + growths + (headStart?.finishedRequests() ?? 0),
      grewByScript: isFilledByScript && growths > growthsWhenParsed,
      overLimit,
    };
  };
}
