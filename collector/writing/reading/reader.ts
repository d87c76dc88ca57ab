import type { Selection } from '../../article/selection';
import { flatParent, forEachFlatChild, isElement, isText } from '../../dom/flat-tree';
import { isHidden } from '../../dom/visibility';
import { PLAIN, type Block, type Heading, type Style } from '../tree';
import { Flow } from './flow';
import type { KindsOf } from './kind';
import { gapAround, keepsLineBreaks, standsApart } from './layout';

/** Markdown parsers drop what is nested much deeper, and each level lengthens every line within it. */
const MAX_NESTING = 16;

/** Walks the live page once, without changing it, and hands each element to its kind. */
export class Reader {
  flow = new Flow();
  style = PLAIN;
  keeps: Selection['keeps'];
  lastHeading: Heading | null = null;
  /** Nodes that are read as part of something else, with what to do on passing them. */
  readonly taken = new Map<Node, (() => void) | null>();
  private nesting = 0;

  constructor(
    private readonly selection: Selection,
    private readonly kindsOf: KindsOf,
    private readonly included?: Set<Element>,
  ) {
    this.keeps = (node) => selection.keeps(node);
    if (selection.headline) this.taken.set(selection.headline, null);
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
    if (!this.accepts(node)) return;
    if (isText(node)) this.readText(node);
    else if (isElement(node)) this.readElement(node);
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
    const onPassing = this.taken.get(node);
    onPassing?.();
    return onPassing === undefined && this.keeps(node);
  }

  private readElement(element: Element): void {
    const hidden = isHidden(element);
    if (!hidden) this.include(element);
    for (const kind of this.kindsOf(element)) {
      if ((!hidden || kind.evenIfHidden) && kind.read(element, this)) return;
    }
    if (!hidden) this.readContent(element);
  }

  private readText(node: Text): void {
    const { flow, style } = this;
    const { data } = node;
    const mayBreak = data.includes('\n') && (flow.lastInline || /\S\s*\n/.test(data));
    const parent = mayBreak && flatParent(node);
    if (!parent || !keepsLineBreaks(parent)) return flow.addText(data, style);
    data.split('\n').forEach((line, index) => {
      if (index) flow.addBreak(style);
      flow.addText(line, style);
    });
  }
}
