/** The rendered document as text, with its doctype and the comments around its root. */
export function readHtml(): string {
  const serializer = new XMLSerializer();
  return Array.from(document.childNodes, (node) =>
    node === document.documentElement ? document.documentElement.outerHTML : serializer.serializeToString(node),
  ).join('\n');
}
