// What a page's scripts add to it once it is parsed.
import { isRunnableType } from '~/lib/text/script-type';
import { isElement } from '../dom/flat-tree';
import { unshadowed } from '../unshadow/named-elements';
import type { WorkWatch } from './work';

export const NEVER_SHOWN = 'script, style, noscript, template';
const RUNNING_TEXT = 'p, li, tr, h1, h2, h3, h4, h5, h6';
const LONGEST_LABEL = 20;

/** Not a script, a style or a small control, such as the Copy button beside code. */
function mayBeContent(added: Node): boolean {
  const node = unshadowed(added);
  const { length } = (node.textContent ?? '').trim();
  if (!length || !isElement(node)) return length > 0;
  if (node.matches(NEVER_SHOWN)) return false;
  return length > LONGEST_LABEL || !!(node.closest(RUNNING_TEXT) ?? node.querySelector(RUNNING_TEXT));
}

export function addsContent({ type, addedNodes }: MutationRecord): boolean {
  return type === 'characterData' || [].some.call(addedNodes, mayBeContent);
}

/** Scripts that a page adds after it has loaded hold up no load event, so they count as work. */
export function watchAddedScripts(records: MutationRecord[], work: WorkWatch): void {
  for (const { addedNodes } of records) {
    addedNodes.forEach((node) => {
      const script = node as HTMLScriptElement;
      if (node.nodeName !== 'SCRIPT' || !script.src || script.noModule || !isRunnableType(script.type)) return;
      const finish = work.begin();
      script.addEventListener('load', finish);
      script.addEventListener('error', finish);
    });
  }
}
