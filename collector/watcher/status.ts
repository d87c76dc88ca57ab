import { MAX_HTML_BYTES, MAX_NODES } from '~/types/limits';
import type { PageStatus } from '~/types/messages';
import { watchScrollInterest } from './pictures';
import { watchWork, type WorkWatch } from './work';

/** Less text than this is a spinner, a notice or a menu. */
const CONTENT_LETTERS = 120;
const NEVER_SHOWN = 'script, style, noscript, template';
const PAGE_FRAME = `${NEVER_SHOWN}, nav, header, footer, aside`;
const RUNNABLE_TYPE = /^(|module|(text|application)\/(java|ecma)script)$/i;

/** Whether `root` has this many letters outside the elements that match `skipped`. */
function hasLetters(root: Node | null, wanted: number, skipped: string): boolean {
  let letters = 0;
  function visit(parent: Node): boolean {
    for (let node = parent.firstChild; node && letters < wanted; node = node.nextSibling) {
      if (node.nodeType === Node.TEXT_NODE) letters += (node as Text).data.trim().length;
      if (node.nodeType !== Node.ELEMENT_NODE || (node as Element).matches(skipped)) continue;
      const { shadowRoot } = node as Element;
      if (!shadowRoot || !visit(shadowRoot)) visit(node);
    }
    return letters >= wanted;
  }
  return root !== null && visit(root);
}

function refreshSeconds(): number | null {
  const content = document.querySelector<HTMLMetaElement>('meta[http-equiv="refresh" i]:not(noscript *)')?.content;
  const seconds = /^\s*(\d+)[\d.]*\s*[;,\s]\s*\S/.exec(content ?? '')?.[1];
  return seconds === undefined ? null : Number(seconds);
}

/** Scripts that a page adds after it has loaded hold up no load event, so they count as work. */
function watchAddedScripts(records: MutationRecord[], work: WorkWatch): void {
  for (const { addedNodes } of records) {
    addedNodes.forEach((node) => {
      const script = node as HTMLScriptElement;
      if (node.nodeName !== 'SCRIPT' || !script.src || script.noModule || !RUNNABLE_TYPE.test(script.type)) return;
      const finish = work.begin();
      script.addEventListener('load', finish);
      script.addEventListener('error', finish);
    });
  }
}

/** Starts watching the document, and makes a function that says how it stands. */
export function watchStatus(watchedLate: boolean): () => PageStatus {
  const documentId = String(Math.random());
  const work = watchWork();
  const watchesScroll = watchScrollInterest();
  let changed = true;
  let hasScripts = watchedLate;
  let textLength = 0;
  // Only a new high counts as growth, so that a clock or a carousel doesn't keep a page unsettled.
  let largestText = 0;
  let growths = 0;
  let growthsWhenParsed = Infinity;

  function measure(): void {
    if (!changed) return;
    changed = false;
    textLength = document.documentElement?.textContent?.length ?? 0;
    if (textLength > largestText) growths++;
    largestText = Math.max(largestText, textLength);
    hasScripts ||=
      document.querySelector('body[onload], frameset') !== null ||
      Array.prototype.some.call(document.scripts, (script: HTMLScriptElement) => RUNNABLE_TYPE.test(script.type));
  }

  new MutationObserver((records) => {
    changed = true;
    // A script may remove its own element before the next report.
    hasScripts ||= work.pending > 0;
    if (document.readyState === 'complete') watchAddedScripts(records, work);
  }).observe(document, { childList: true, characterData: true, subtree: true });

  function markParsed(): void {
    changed = true;
    measure();
    growthsWhenParsed = Math.min(growthsWhenParsed, growths);
  }
  if (document.readyState === 'loading') document.addEventListener('readystatechange', markParsed, { once: true });
  else markParsed();
  // The old document keeps answering until the next one arrives.
  window.addEventListener('beforeunload', () => void work.begin());

  return () => {
    measure();
    const { body, images, readyState } = document;
    const overLimit = document.getElementsByTagName('*').length > MAX_NODES ? 'nodes' : null;
    return {
      documentId,
      url: location.href,
      phase: readyState,
      hasContent: hasLetters(body, CONTENT_LETTERS, PAGE_FRAME),
      isBlank: images.length === 0 && !hasLetters(body, 1, NEVER_SHOWN),
      hasScripts: hasScripts || work.pending > 0,
      watchedLate,
      watchesScroll: watchedLate || watchesScroll(),
      usesSpriteFiles: document.querySelector('use[*|href]:not([*|href^="#"])') !== null,
      pendingWork: work.pending,
      activity: work.finished + growths,
      grewByScript: growths > growthsWhenParsed,
      refreshSeconds: refreshSeconds(),
      overLimit: textLength > MAX_HTML_BYTES ? 'html' : overLimit,
    };
  };
}
