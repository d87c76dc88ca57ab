import type { Selection } from '../../article/selection';
import { flatParent, forEachFlatChild, isElement, isText } from '../../dom/flat-tree';
import { displayOf, isHidden } from '../../dom/visibility';
import { PLAIN, type Block, type Heading, type Style } from '../tree';
import { Flow } from './flow';
import type { Kind, KindsOf } from './kind';
import { gapAround, keepsLineBreaks, standsApart } from './layout';

/** Markdown parsers drop what is nested much deeper, and each level lengthens every line within it. */
const MAX_NESTING = 16;

/** Where in a row of blocks are those that came of an element. */
export type ReadWhole = Map<Element, { blocks: Block[]; from: number; to: number }>;

/** Walks the live page once, without changing it, and hands each element to its kind. */
export class Reader {
  flow = new Flow();
  style = PLAIN;
  keeps: Selection['keeps'];
  lastHeading: Heading | null = null;
  /** Nodes that are read as part of something else, with what to do on passing them. */
  readonly taken = new Map<Node, (() => void) | null>();
  private nesting = 0;
  private nodesLeftOut = 0;
  private lastParent?: { element: Element; keepsLines: boolean };

  /** A reader that lists what it has `included` fills `readWhole`, and a later one that doesn't draws on it. */
  constructor(
    readonly selection: Selection,
    private readonly kindsOf: KindsOf,
    private readonly readWhole: ReadWhole,
    private readonly included?: Set<Element>,
  ) {
    this.keeps = selection.keeps;
  }

  /** False deep within other blocks, where a list, quotation or table is read as paragraphs. */
  get canNest(): boolean {
    return this.nesting < MAX_NESTING;
  }

  readRoot(): Block[] {
    this.readElement(this.selection.root);
    return this.flow.finish();
  }

  readonly read = (node: Node): void => {
    if (isText(node)) this.readText(node);
    else if (isElement(node) && this.accepts(node)) this.readElement(node);
  };

  /** Reads what an element holds, set off from its neighbours as on the page. */
  readContent(element: Element, changes?: Partial<Style>): void {
    const { flow, style } = this;
    const gap = gapAround(element);
    flow.separate(gap === 'none' && flow.touchesText && standsApart(element) ? 'word' : gap, style);
    if (changes) this.style = { ...style, ...changes };
    forEachFlatChild(element, this.read);
    this.style = style;
    flow.separate(gap, style);
  }

  /** The blocks that `fill` reads, apart from the flow around them. */
  gather(fill: () => void): Block[] {
    const outer = this.flow;
    this.flow = new Flow();
    this.nesting++;
    fill();
    this.nesting--;
    const blocks = this.flow.finish();
    this.flow = outer;
    return blocks;
  }

  blocksIn(element: Element): Block[] {
    return this.gather(() => forEachFlatChild(element, this.read));
  }

  /** For kinds that walk their own parts: whether to go into one, which then counts as included. */
  enters(element: Element): boolean {
    if (!this.accepts(element) || isHidden(element)) return false;
    this.include(element);
    return true;
  }

  include(element: Element): void {
    this.included?.add(element);
  }

  /** For kinds that are read in one piece. */
  includeWhole(element: Element): void {
    if (!this.included) return;
    this.included.add(element);
    if (element.firstElementChild) for (const part of element.querySelectorAll('*')) this.included.add(part);
  }

  private accepts(node: Node): boolean {
    const onPassing = this.taken.size ? this.taken.get(node) : undefined;
    onPassing?.();
    const isAccepted = onPassing === undefined && node !== this.selection.headline && this.keeps(node);
    if (!isAccepted) this.nodesLeftOut++;
    return isAccepted;
  }

  private readElement(element: Element): void {
    const { flow, included, nodesLeftOut } = this;
    const earlier = included ? undefined : this.readWhole.get(element);
    if (earlier) return earlier.blocks.slice(earlier.from, earlier.to).forEach((block) => flow.addBlock(block));

    const display = displayOf(element);
    const hidden = display === 'none';
    const from =
      included && !hidden && !this.nesting && !flow.lastInline && display !== 'inline' ? flow.finish().length : null;
    if (!hidden) included?.add(element);
    const kinds = this.kindsOf(element);
    let isRead = false;
    for (let index = 0; index < kinds.length && !isRead; index++) {
      const kind = kinds[index] as Kind;
      isRead = (!hidden || !!kind.evenIfHidden) && kind.read(element, this);
    }
    if (!isRead && !hidden) this.readContent(element);
    if (from === null || flow.lastInline || nodesLeftOut !== this.nodesLeftOut) return;
    const blocks = flow.finish();
    this.readWhole.set(element, { blocks, from, to: blocks.length });
  }

  private keepsLines(parent: Element): boolean {
    if (this.lastParent?.element !== parent) this.lastParent = { element: parent, keepsLines: keepsLineBreaks(parent) };
    return this.lastParent.keepsLines;
  }

  private readText(node: Text): void {
    const { flow, style } = this;
    const { data } = node;
    const isLineOpen = !!flow.lastInline;
    // Half of a page's text nodes only indent its source.
    if ((!isLineOpen && !data.trim()) || !this.accepts(node)) return;
    const parent = (isLineOpen ? data : data.trimStart()).includes('\n') && flatParent(node);
    if (!parent || !this.keepsLines(parent)) return flow.addText(data, style);
    data.split('\n').forEach((line, index) => {
      if (index) flow.addBreak(style);
      flow.addText(line, style);
    });
  }
}
