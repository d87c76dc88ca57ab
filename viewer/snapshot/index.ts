// Shows a captured page in place of the viewer's own document, whose policy stays in force.
import type { SnapshotEvent, SnapshotState } from '~/types/snapshot';
import { connect, postToApp } from '../connect';

const post: (event: SnapshotEvent) => void = postToApp;
/** The page's elements can take the place of the document's members by their names. */
const { createElement, getElementById, getElementsByName, querySelector } = Document.prototype;
const find = (selector: string): HTMLElement | null => querySelector.call(document, selector) as HTMLElement | null;
/** Only the reader's own scrolling folds the app's header away. */
let isByHand = false;

function showFragment(fragment: string): void {
  isByHand = false;
  // As a query, since that is decoded whatever stray `%` it holds.
  const decoded = new URLSearchParams(`=${fragment.replace(/[+&]/g, encodeURIComponent)}`).get('')!;
  const [target] = [fragment, decoded].flatMap(
    (name) => getElementById.call(document, name) ?? getElementsByName.call(document, name)[0] ?? [],
  );
  if (target) target.scrollIntoView();
  else if (/^(top)?$/i.test(fragment)) window.scrollTo(0, 0);
}

/** The view never navigates: links are the app's to open. */
function onClick(event: MouseEvent): void {
  const link = event
    .composedPath()
    .find((node): node is Element => node instanceof Element && node.matches(':any-link'));
  if (!link) return;
  event.preventDefault();
  const href = link.getAttribute('href') ?? link.getAttribute('xlink:href') ?? '';
  if (href.startsWith('#')) showFragment(href.slice(1));
  else post({ type: 'link', href });
}

function show({ html, width, fragment }: SnapshotState): void {
  // This also removes every listener, so the app opens another view to show anything else.
  document.open();
  document.write(html);
  Document.prototype.close.call(document);
  const root = find('html')!;
  if (width) {
    const viewport = { name: 'viewport', content: `width=${width}, minimum-scale=0.1` };
    find('head')?.append(Object.assign(createElement.call(document, 'meta'), viewport));
  }
  // The view is transparent, and a browser's window is not.
  const isClear = (element: Element): boolean => {
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    return backgroundColor === 'rgba(0, 0, 0, 0)' && backgroundImage === 'none';
  };
  function onLoad(): void {
    if (isClear(root) && isClear(find('body') ?? root)) root.style.backgroundColor = 'Canvas';
    if (fragment) showFragment(fragment);
  }

  window.addEventListener('click', onClick, true);
  for (const type of ['touchmove', 'wheel', 'keydown'])
    window.addEventListener(type, () => (isByHand = true), { passive: true });
  window.addEventListener('scroll', () => {
    if (isByHand || !window.scrollY)
      post({ type: 'scroll', offset: window.scrollY, range: root.scrollHeight - window.innerHeight });
  });
  if (document.readyState === 'complete') onLoad();
  else window.addEventListener('load', onLoad);
}

connect<SnapshotState>({ update: (_, state) => show(state) });
