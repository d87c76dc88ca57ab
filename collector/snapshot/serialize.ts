// Writes a document as `outerHTML` does, with its changes, its open shadow roots and its same-origin frames.
import { escapeAttribute, escapeText, VOID_ELEMENT } from '~/lib/text/html';
import type { Change, Changes } from './changes';
import { addingWriter, type Writer } from './delta';

const NO_CHANGE: Change = {};

export function frameDocument(element: Element): Document | null {
  const page = /^i?frame$/.test(element.localName) ? (element as HTMLIFrameElement).contentDocument : null;
  return page?.documentElement ? page : null;
}

/** The changed elements and all that hold them. Any other is written whole, by the engine. */
function withAncestors(elements: Iterable<Element>): Set<Node> {
  const found = new Set<Node>();
  for (const element of elements) {
    for (let node: Node | null = element; node && !found.has(node); node = node.parentNode) found.add(node);
  }
  return found;
}

function write(to: Writer, text: string): void {
  if (!to.copy(text)) to.add(text);
}

const attributeText = (name: string, value: string): string => ` ${name}="${escapeAttribute(value)}"`;

function writeAttributes(to: Writer, element: Element, { attributes, style }: Change): void {
  const changed = new Map(Object.entries(attributes ?? {}));
  if (style) changed.set('style', `${element.getAttribute('style') ?? ''};${style}`);
  for (const { name, value } of element.attributes) {
    if (changed.has(name)) to.skip(attributeText(name, value));
    else write(to, attributeText(name, value));
  }
  for (const [name, value] of changed) if (value !== null) to.add(attributeText(name, value));
}

export function serialize(writer: Writer, { byElement }: Changes): void {
  const opened = withAncestors(byElement.keys());

  function writeChildren(to: Writer, parent: Node): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node.nodeType === Node.ELEMENT_NODE) writeElement(to, node as Element);
      else if (node.nodeType === Node.COMMENT_NODE) write(to, `<!--${node.nodeValue}-->`);
      else if (node.nodeType === Node.DOCUMENT_TYPE_NODE) write(to, new XMLSerializer().serializeToString(node));
      else if (node.nodeType !== Node.PROCESSING_INSTRUCTION_NODE) write(to, escapeText(node.nodeValue ?? ''));
    }
  }

  function writeContent(to: Writer, element: Element, { content, shadowStyles = '' }: Change): void {
    if (element.shadowRoot) {
      to.add('<template shadowrootmode="open">');
      writeChildren(addingWriter(to.add), element.shadowRoot);
      to.add(shadowStyles);
      to.add('</template>');
    }
    if (content !== undefined) {
      to.skip(element.innerHTML);
      to.add(content);
    } else if (/^(style|xmp)$/.test(element.localName))
      write(to, 'ownerSVGElement' in element ? element.innerHTML : element.textContent);
    else writeChildren(to, element);
  }

  function writeElement(to: Writer, element: Element): void {
    if (!opened.has(element) && to.copy(element.outerHTML)) return;
    const change = byElement.get(element) ?? NO_CHANGE;
    const { name = element.localName, before = '', appended = '', after = '' } = change;
    if (!name) return to.skip(element.outerHTML);
    function writeTag(start: string, end = ''): void {
      if (name === element.localName) return write(to, start + name + end);
      to.skip(start + element.localName + end);
      to.add(start + name + end);
    }

    to.add(before);
    writeTag('<');
    writeAttributes(to, element, change);
    const framed = frameDocument(element);
    if (framed) {
      to.add(' srcdoc="');
      writeChildren(
        addingWriter((text) => to.add(escapeAttribute(text))),
        framed,
      );
      to.add('"');
    }
    write(to, '>');
    if (!VOID_ELEMENT.test(name)) {
      writeContent(to, element, change);
      to.add(appended);
      writeTag('</', '>');
    }
    to.add(after);
  }

  writeChildren(writer, document);
}
