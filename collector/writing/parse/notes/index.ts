// Footnotes: marks are read where they stand, and their notes after the body, wherever the page keeps them.
import { classOf, names } from '../../../dom/attributes';
import { forEachFlatChild, isElement } from '../../../dom/flat-tree';
import { PLAIN, type BlockNode, type HeadingNode, type Note } from '../../tree';
import type { ElementRule, Parser } from '../parser';
import { NoteBodies } from './bodies';
import { opensWithOwnNumber, removeLabel } from './labels';
import { findMarks, fragmentOf, labelIn, type Mark } from './marks';
import { findUnlinkedMarks } from './unlinked';

interface Pending {
  note: Note;
  nodes: Node[];
  /** Whether the text may still open with the note's label. */
  hasLabel: boolean;
}

const BACKLINK_NAME = /back|return|reverse|fnref|ftnref|ednref|_ref|anchor/i;
const BACKLINK_SIGN = /^[\s↩↑⤴^⏎↵←⬆\ufe0e\ufe0f]+\d*$/;
const LONGEST_BACKLINK = 50;

export class Footnotes {
  private readonly pending: Pending[] = [];
  private readonly noteOfTarget = new Map<Node, Note | null>();
  private readonly keys = new Set<string>();
  private readonly roots = new Map<Node, { marks: Map<Element, Mark>; bodies: NoteBodies }>();
  /** Headings that had notes under them. */
  private readonly headings = new Set<HeadingNode | null>();
  /** These stay whole, since taking the cited entries out as footnotes would tear them apart. */
  private readonly referenceLists = new Set<Element>();
  private current: Pending | null = null;

  readonly rules: ElementRule[] = [
    {
      tags: ['a'],
      read: (link, parser) => !!fragmentOf(link) && (this.readMark(link, parser) || this.isBacklink(link)),
    },
    { tags: ['sup'], read: (sup, parser) => this.readMark(sup, parser) },
    {
      classes: names('mw-cite-backlink backrefs ltx_note_mark ltx_note_type ltx_tag_note'),
      read: () => !!this.current,
    },
    // Notes written where they are cited, which a stylesheet moves to the margin or folds away.
    {
      classes: ['ltx_note', 'sidenote', 'marginnote'],
      evenIfHidden: true,
      read: (element, parser) => this.readInPlace(element, parser),
    },
    { classes: ['margin-toggle'], read: () => true },
  ];

  /** Reads the notes that were cited, and gives the body without the headings that they leave empty. */
  complete(body: BlockNode[], parser: Parser): { blocks: BlockNode[]; notes: Note[] } {
    const emptied = new Set(
      body.filter((block, index) => {
        const next = body[index + 1];
        const isEmpty = block.kind === 'heading' && (!next || (next.kind === 'heading' && next.level <= block.level));
        return isEmpty && this.headings.has(block);
      }),
    );
    parser.keeps = () => true;
    parser.style = PLAIN;
    const unread = [...this.referenceLists].filter((list) => !parser.hasIncluded(list));
    const references = parser.gather(() => unread.forEach(parser.read));
    // A note may cite another, which then joins the list.
    for (const entry of this.pending) {
      this.current = entry;
      entry.note.blocks = parser.gather(() => readNodes(entry.nodes, parser));
      removeLabel(entry.note.blocks, entry.hasLabel ? entry.note.label : null);
    }
    // The last of those headings moves along with the notes.
    const blocks = [...body.filter((block) => !emptied.has(block)), ...references, ...[...emptied].slice(-1)];
    const notes = this.pending.map(({ note }) => note);
    const areNumbered = notes.every(({ key }) => Number(key));
    return { blocks, notes: areNumbered ? notes.sort((a, b) => Number(a.key) - Number(b.key)) : notes };
  }

  private add(label: string, nodes: Node[], hasLabel: boolean): Note {
    const wanted = label
      .normalize('NFKC')
      .replace(/^[注註脚*※]+/, '')
      .replace(/[.\s]+/g, '-');
    let key = /^[a-z\d-]+$/i.test(wanted) ? wanted : 'note';
    if (this.keys.has(key.toLowerCase())) key = `${key}_${this.pending.length + 1}`;
    this.keys.add(key.toLowerCase());
    const note = { label, key, blocks: [] };
    this.pending.push({ note, nodes, hasLabel });
    return note;
  }

  private noteFor(link: Element, parser: Parser): Note | null {
    const root = link.getRootNode() as Document | ShadowRoot;
    let found = this.roots.get(root);
    if (!found) {
      const article = parser.selection.root;
      const marks = new Map([...findMarks(root), ...(root.contains(article) ? findUnlinkedMarks(article) : [])]);
      this.roots.set(root, (found = { marks, bodies: new NoteBodies(marks.values()) }));
    }
    const mark = found.marks.get(link);
    if (!mark) return null;
    let note = this.noteOfTarget.get(mark.target);
    if (note === undefined) {
      const body = found.bodies.nodesOf(mark, link);
      const list = found.bodies.referenceListOf(body);
      if (list) this.referenceLists.add(list);
      const nodes = list ? [] : body;
      for (const node of nodes) parser.consumed.set(node, () => this.current ?? this.headings.add(parser.lastHeading));
      note = nodes.length ? this.add(mark.label, nodes, !opensWithOwnNumber(nodes)) : null;
      this.noteOfTarget.set(mark.target, note);
    }
    return note;
  }

  private readMark(link: Element, parser: Parser): boolean {
    const note = labelIn(link.textContent ?? '') && this.noteFor(link, parser);
    if (!note) return false;
    parser.includeWhole(link);
    const { flow, style } = parser;
    const { previousSibling: before, nextSibling: after } = link;
    const isBracketed = flow.touchesText && before?.nodeValue?.endsWith('[') && after?.nodeValue?.startsWith(']');
    if (isBracketed) flow.retract();
    flow.add({ kind: 'mark', note, style: { ...style, href: null, code: false } });
    if (isBracketed && after) {
      parser.consumed.set(after, () => flow.addText(after.nodeValue?.slice(1) ?? '', style));
    }
    return true;
  }

  private isBacklink(link: Element): boolean {
    const { current } = this;
    const text = link.textContent?.trim() ?? '';
    if (!current || text.length > LONGEST_BACKLINK) return false;
    if (labelIn(text) === current.note.label) {
      current.hasLabel = false;
      return true;
    }
    const hints = [classOf(link), link.getAttribute('role'), link.getAttribute('rev'), fragmentOf(link)].join(' ');
    return (
      BACKLINK_SIGN.test(text) ||
      (BACKLINK_NAME.test(hints) && (link as HTMLAnchorElement).pathname === location.pathname)
    );
  }

  private readInPlace(element: Element, parser: Parser): boolean {
    if (!/^(span|small)$/.test(element.localName) || !element.textContent?.trim()) return false;
    const body = element.querySelector('.ltx_note_content') ?? element;
    const label = labelIn(element.querySelector('.ltx_note_mark')?.textContent ?? '') ?? `${this.pending.length + 1}`;
    const note = this.add(label, [body], false);
    parser.flow.add({ kind: 'mark', note, style: { ...parser.style, href: null, code: false } });
    return true;
  }
}

/** A note's own box is read even if it is folded away. */
function readNodes(nodes: Node[], parser: Parser): void {
  for (const node of nodes) parser.consumed.delete(node);
  const [box] = nodes;
  if (nodes.length > 1 || !box || !isElement(box)) return nodes.forEach(parser.read);
  parser.include(box);
  forEachFlatChild(box, parser.read);
}
