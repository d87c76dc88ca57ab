// The text on the screen as one string, and the way between offsets in it and the DOM.
import { searchable, type SearchableText } from '~/lib/text/searchable';
import { bisect, type Span } from '~/lib/text/spans';

/** A text node, or an element that counts as its `data-text`. */
interface Piece extends Span {
  node: Text | Element;
}

/** What follows an element in the text. */
const SEPARATORS: Record<string, string> = { br: '\n', li: '\n', tr: '\n', td: '\t', th: '\t' };
for (const block of 'p h1 h2 h3 h4 h5 h6 pre ul ol table'.split(' ')) SEPARATORS[block] = '\n\n';

/** Counts the splitting of text nodes, which outdates the pieces of any other `ShownText`. */
let splits = 0;

function readPieces(root: Element, skipped: string): { source: string; pieces: Piece[] } {
  const pieces: Piece[] = [];
  let [source, separator] = ['', ''];
  function add(node: Piece['node'], text: string): void {
    if (source) source += separator;
    separator = '';
    pieces.push({ node, from: source.length, to: source.length + text.length });
    source += text;
  }
  function walk(parent: Element): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node instanceof Text) add(node, node.data);
      else if (node instanceof Element && !(node.hasAttribute('data-skip') && node.matches(skipped))) {
        const text = node.getAttribute('data-text');
        if (text === null) walk(node);
        else add(node, text);
        separator = SEPARATORS[node.localName] ?? separator;
      }
    }
  }
  walk(root);
  return { source, pieces };
}

export interface ShownText extends SearchableText {
  spanOf(range: Range): Span;
  /** Where the first character that shows, from this offset on, is drawn. */
  rectAt(offset: number): DOMRect | undefined;
  /** Puts each piece of the span into an element from `create`, and returns those. */
  wrap(span: Span, create: () => HTMLElement): HTMLElement[];
}

/** `skipped` selects which of the elements with `data-skip` are left out: markup, list markers, missing pictures. */
export function readShownText(root: Element, skipped = '*'): ShownText {
  let { source, pieces } = readPieces(root, skipped);
  let knownSplits = splits;

  function refresh(): void {
    if (splits !== knownSplits) pieces = readPieces(root, skipped).pieces;
    knownSplits = splits;
  }

  const indexAt = (offset: number): number => bisect(pieces.length, (index) => pieces[index]!.to > offset);

  function splitAt(offset: number): void {
    const index = indexAt(offset);
    const piece = pieces[index];
    if (!piece || piece.from >= offset || !(piece.node instanceof Text)) return;
    pieces.splice(index + 1, 0, { node: piece.node.splitText(offset - piece.from), from: offset, to: piece.to });
    piece.to = offset;
  }

  return {
    ...searchable(source),
    spanOf(range) {
      refresh();
      const sideOf = (index: number): number =>
        range.intersectsNode(pieces[index]!.node) ? 0 : range.comparePoint(pieces[index]!.node, 0);
      const first = pieces[bisect(pieces.length, (index) => sideOf(index) >= 0)];
      const last = pieces[bisect(pieces.length, (index) => sideOf(index) > 0) - 1];
      if (!first || !last || first.from > last.from) return { from: 0, to: 0 };
      return {
        from: first.from + (first.node instanceof Text && first.node === range.startContainer ? range.startOffset : 0),
        to: last.node instanceof Text && last.node === range.endContainer ? last.from + range.endOffset : last.to,
      };
    },
    rectAt(offset) {
      refresh();
      while (/\s/.test(source.charAt(offset))) offset++;
      const piece = pieces[indexAt(offset)];
      if (!piece) return undefined;
      if (piece.node instanceof Element) return piece.node.getBoundingClientRect();
      const range = new Range();
      range.setStart(piece.node, offset - piece.from);
      range.setEnd(piece.node, offset - piece.from + 1);
      return range.getBoundingClientRect();
    },
    wrap({ from, to }, create) {
      refresh();
      splitAt(from);
      splitAt(to);
      knownSplits = ++splits;
      const wrappers: HTMLElement[] = [];
      for (let index = indexAt(from); index < pieces.length && pieces[index]!.from < to; index++) {
        const [{ node }, wrapper] = [pieces[index]!, create()];
        node.replaceWith(wrapper);
        wrapper.append(node);
        wrappers.push(wrapper);
      }
      return wrappers;
    },
  };
}

export function unwrap(wrapper: Element): void {
  wrapper.replaceWith(...wrapper.childNodes);
}
