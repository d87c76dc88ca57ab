// An element's name becomes a property of its document or form, in front of the real one: with `<img name="body">`,
// `document.body` is that picture, and with `<input name="children">`, `form.children` is that field.
import { nativeGlobals } from './builtins';

/** No members of a document or form, but the collector or a library looks for them on nodes of any kind. */
const PROBED_NAMES =
  /^(alt|content|contentDocument|contentWindow|currentSrc|data|host|href|open|readability|sheet|src|value)$/;
const FIELDS = 'button, fieldset, input, object, output, select, textarea';
/** Too slow to search a page with, so only an element with a member's name is tested. */
const EXPOSED_BY = {
  name: ':not(a, details, map, meta, param, slot)',
  // In a table, the parser puts a form's content after it.
  id: `${FIELDS}, img[name], form img, form ~ * img`,
};

/** A view of a node that reads the members of its class, whatever the page has named. It changes nothing. */
export function unshadowed<T extends Node>(node: T): T {
  const { Proxy, Reflect } = nativeGlobals();
  const type = Reflect.getPrototypeOf(node) as T;
  return new Proxy(type, {
    get(_, name) {
      const member = Reflect.get(type, name, node);
      return typeof member === 'function' ? member.bind(node) : member;
    },
  });
}

/** A form remembers a name that a script has read for as long as the field stays in it. */
function forgetPastName(element: Element, name: string): void {
  const { parentNode, nextSibling, closest } = unshadowed(element);
  const form = (element as HTMLInputElement).form ?? closest('form');
  if (form?.[name] === element && parentNode) unshadowed(parentNode).insertBefore(element, nextSibling);
}

/** Adds a space to each name that hides a member, in shadow roots and frames too. Returns the changed attributes. */
export function renameShadowing(root: Document | ShadowRoot): Attr[] {
  const { HTMLFormElement, Document } = nativeGlobals();
  const { getAttribute, getAttributeNode, matches } = HTMLFormElement.prototype;
  const isMember = (name: string): boolean =>
    name in Document.prototype || name in HTMLFormElement.prototype || PROBED_NAMES.test(name);
  const roots = [root];
  const renamed: Attr[] = [];
  for (const current of roots) {
    const { querySelectorAll } = unshadowed(current);
    for (const element of querySelectorAll(`[name], :is(${FIELDS}, img)[id]`)) {
      for (const key of ['name', 'id'] as const) {
        const value = getAttribute.call(element, key);
        if (!value || !isMember(value) || !matches.call(element, EXPOSED_BY[key])) continue;
        const attribute = getAttributeNode.call(element, key) as Attr;
        attribute.value += ' ';
        renamed.push(attribute);
      }
    }
    const elements = querySelectorAll(':not(form)');
    for (let index = 0; index < elements.length; index++) {
      const { shadowRoot, contentDocument } = elements[index] as HTMLIFrameElement;
      const inner = shadowRoot ?? contentDocument;
      if (inner) roots.push(inner);
    }
  }
  for (const { ownerElement, value } of renamed) forgetPastName(ownerElement as Element, value.trimEnd());
  return renamed;
}

let renamedInPage: Attr[] = [];

function setSuffix(suffix: string): void {
  for (const attribute of renamedInPage) attribute.value = attribute.value.trimEnd() + suffix;
}

/** Runs `work` while no element's name hides a member, so that libraries are safe too. Then the names are put back. */
export function withoutShadowingNames<T>(work: () => T): T {
  renamedInPage = renameShadowing(document);
  try {
    return work();
  } finally {
    setSuffix('');
  }
}

/** Within `withoutShadowingNames`, gives the page its own names while `work` runs. */
export function withOriginalNames<T>(work: () => T): T {
  setSuffix('');
  try {
    return work();
  } finally {
    setSuffix(' ');
  }
}
