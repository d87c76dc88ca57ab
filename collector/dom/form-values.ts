import type { SignInPage } from '../sign-in';
import { pageElements } from './elements';

/** Their values are the page's own labels. */
const FIXED_INPUT = /^(submit|button|reset|image|checkbox|radio)$/;

const signInPageOf = (node: Node): SignInPage | undefined => node.ownerDocument?.defaultView?.__signInPage;

/** A number that the page has set and the reader can adjust, such as a recipe's servings, is part of its line. */
export function showsQuantity(field: Element): boolean {
  const { type, value } = field as HTMLInputElement;
  return /^(number|text|select-one)$/.test(type) && /^\d{1,3}$/.test(value) && !signInPageOf(field)?.typed?.has(field);
}

/** The attributes or text in which a field's value stands. Frameworks copy what is typed there, and servers their tokens. */
function valueNodes(field: Element): Node[] {
  const { localName, type } = field as HTMLInputElement;
  const isField = localName === 'textarea' || (localName === 'input' && !FIXED_INPUT.test(type));
  if (!isField || showsQuantity(field)) return [];
  // A custom element shows the value of the field inside it.
  const { host } = field.getRootNode() as Partial<ShadowRoot>;
  const attributes = [field, field.parentElement, host].flatMap((element) =>
    element && element.localName !== 'li' ? [...element.attributes] : [],
  );
  return [...attributes.filter(({ name }) => name.endsWith('value')), ...field.childNodes];
}

/** Runs `work` with the values of a signed-in page's fields out of its markup. */
export function withoutFormValues<T>(work: () => T): T {
  if (!window.__signInPage?.typed) return work();
  const values = new Map(
    pageElements()
      .elements.flatMap(valueNodes)
      .map((node) => [node, node.nodeValue]),
  );
  for (const [node, value] of values) if (value) node.nodeValue = '';
  try {
    return work();
  } finally {
    for (const [node, value] of values) if (value) node.nodeValue = value;
  }
}
