// Footnotes: marks are read where they stand, and their notes after the body, wherever the page keeps them.
import { forEachFlatChild, isElement } from '../../../dom/flat-tree';
import { PLAIN, type Block, type Heading, type Note } from '../../tree';
import { classOf, names, type Kind } from '../kind';
import type { Reader } from '../reader';
import { NoteBodies } from './bodies';
import { opensWithOwnNumber, removeLabel } from './labels';
import { findMarks, fragmentOf, labelIn, type Mark } from './marks';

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
  private readonly noteOfTarget = new Map<Element, Note | null>();
  private readonly keys = new Set<string>();
  private readonly roots = new Map<Node, { marks: Map<Element, Mark>; bodies: NoteBodies }>();
  /** Headings that had notes under them. */
  private readonly headings = new Set<Heading | null>();
  private current: Pending | null = null;

  readonly kinds: Kind[] = [
    {
      tags: ['a'],
      read: (link, reader) => !!fragmentOf(link) && (this.readMark(link, reader) || this.isBacklink(link)),
    },
    {
      classes: names('mw-cite-backlink backrefs ltx_note_mark ltx_note_type ltx_tag_note'),
      read: () => !!this.current,
    },
    // Notes written where they are cited, which a stylesheet moves to the margin or folds away.
    {
      classes: ['ltx_note', 'sidenote', 'marginnote'],
      evenIfHidden: true,
      read: (element, reader) => this.readInPlace(element, reader),
    },
    { classes: ['margin-toggle'], read: () => true },
  ];

  /** Reads the notes that were cited, and gives the body without the headings that they leave empty. */
  complete(body: Block[], reader: Reader): { blocks: Block[]; notes: Note[] } {
    const emptied = new Set(
      body.filter((block, index) => {
        const next = body[index + 1];
        const isEmpty = block.kind === 'heading' && (!next || (next.kind === 'heading' && next.level <= block.level));
        return isEmpty && this.headings.has(block);
      }),
    );
    reader.keeps = () => true;
    reader.style = PLAIN;
    // A note may cite another, which then joins the list.
    for (const entry of this.pending) {
      this.current = entry;
      entry.note.blocks = reader.gather(() => readNodes(entry.nodes, reader));
      removeLabel(entry.note.blocks, entry.hasLabel ? entry.note.label : null);
    }
    // The last of those headings moves along with the notes.
    const blocks = [...body.filter((block) => !emptied.has(block)), ...[...emptied].slice(-1)];
    return { blocks, notes: this.pending.map(({ note }) => note) };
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

  private noteFor(link: Element, reader: Reader): Note | null {
    const root = link.getRootNode() as Document | ShadowRoot;
    let found = this.roots.get(root);
    if (!found) {
      const marks = findMarks(root);
      this.roots.set(root, (found = { marks, bodies: new NoteBodies(marks.values()) }));
    }
    const mark = found.marks.get(link);
    if (!mark) return null;
    let note = this.noteOfTarget.get(mark.target);
    if (note === undefined) {
      const nodes = found.bodies.nodesOf(mark, link);
      for (const node of nodes) reader.taken.set(node, () => this.current ?? this.headings.add(reader.lastHeading));
      note = nodes.length ? this.add(mark.label, nodes, !opensWithOwnNumber(nodes)) : null;
      this.noteOfTarget.set(mark.target, note);
    }
    return note;
  }

  private readMark(link: Element, reader: Reader): boolean {
    const note = labelIn(link.textContent ?? '') && this.noteFor(link, reader);
    if (!note) return false;
    reader.includeWhole(link);
    const { flow, style } = reader;
    const { previousSibling: before, nextSibling: after } = link;
    const isBracketed = flow.touchesText && before?.nodeValue?.endsWith('[') && after?.nodeValue?.startsWith(']');
    if (isBracketed) flow.retract();
    flow.add({ kind: 'mark', note, style: { ...style, href: null, code: false } });
    if (isBracketed && after) {
      reader.taken.set(after, () => flow.addText(after.nodeValue?.slice(1) ?? '', style));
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

  private readInPlace(element: Element, reader: Reader): boolean {
    if (!/^(span|small)$/.test(element.localName) || !element.textContent?.trim()) return false;
    const body = element.querySelector('.ltx_note_content') ?? element;
    const label = labelIn(element.querySelector('.ltx_note_mark')?.textContent ?? '') ?? `${this.pending.length + 1}`;
    const note = this.add(label, [body], false);
    reader.flow.add({ kind: 'mark', note, style: { ...reader.style, href: null, code: false } });
    return true;
  }
}

/** A note's own box is read even if it is folded away. */
function readNodes(nodes: Node[], reader: Reader): void {
  for (const node of nodes) reader.taken.delete(node);
  const [box] = nodes;
  if (nodes.length > 1 || !box || !isElement(box)) return nodes.forEach(reader.read);
  reader.include(box);
  forEachFlatChild(box, reader.read);
}
