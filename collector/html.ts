import { withOriginalNames } from './unshadow/named-elements';

/** The rendered document as text, with its doctype and the comments around its root. */
export function readHtml(): string {
  const serializer = new XMLSerializer();
  const root = document.documentElement;
  let html = '';
  // Unlike `join`, adding copies nothing.
  for (const node of document.childNodes)
    html +=
      (html && '\n') + (node === root ? withOriginalNames(() => root.outerHTML) : serializer.serializeToString(node));
  return html;
}
