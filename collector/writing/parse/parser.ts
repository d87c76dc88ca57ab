import type { Selection } from '../../article/selection';
import { flatParent, forEachFlatChild, isElement, isText } from '../../dom/flat-tree';
import { displayOf, isHidden } from '../../dom/visibility';
import { PLAIN, type BlockNode, type HeadingNode, type Style } from '../tree';
import { Flow } from './flow';
import { gapAround, keepsLineBreaks, hasSpaceBefore } from './layout';

/** Markdown parsers drop what is nested much deeper, and each level lengthens every line within it. */
const MAX_NESTING = 16;

/** How to parse one kind of element. The rule is tried on any element that has one of its tags, classes or roles. */
export interface ElementRule {
  tags?: readonly string[];
  classes?: readonly string[];
  roles?: readonly string[];
  /** Also tried on hidden elements, such as the `<script>` that holds a formula's TeX. */
  evenIfHidden?: boolean;
  /** Reads the element, or returns false to leave it to the next rule. */
  read(element: Element, parser: Parser): boolean;
}

/** The rules to try on an element, in order. */
export type RuleLookup = (element: Element) => ElementRule[];

/** For each element that was parsed with nothing left out, the slice of blocks that it gave. */
export type BlockCache = Map<Element, { blocks: BlockNode[]; from: number; to: number }>;

/** Walks the live page once, without changing it, and hands each element to its rule. */
export class Parser {
  flow = new Flow();
  style = PLAIN;
  keeps: Selection['keeps'];
  lastHeading: HeadingNode | null = null;
  /** Nodes to skip, since a rule has read them, each with an optional callback for when the walk reaches it. */
  readonly consumed = new Map<Node, (() => void) | null>();
  private nesting = 0;
  private nodesLeftOut = 0;
  private lastParent?: { element: Element; keepsLines: boolean };

  /** The article's parser, which is given `included`, fills the cache. The whole page's parser reads from it. */
  constructor(
    readonly selection: Selection,
    private readonly rulesFor: RuleLookup,
    private readonly cache: BlockCache,
    private readonly included?: Set<Element>,
  ) {
    this.keeps = selection.keeps;
  }

  /** False deep within other blocks, where a list, quotation or table is read as paragraphs. */
  get canNest(): boolean {
    return this.nesting < MAX_NESTING;
  }

  readRoot(): BlockNode[] {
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
    flow.separate(gap === 'none' && flow.touchesText && hasSpaceBefore(element) ? 'word' : gap, style);
    if (changes) this.style = { ...style, ...changes };
    forEachFlatChild(element, this.read);
    this.style = style;
    flow.separate(gap, style);
  }

  /** The blocks that `fill` reads, apart from the flow around them. */
  gather(fill: () => void): BlockNode[] {
    const outer = this.flow;
    this.flow = new Flow();
    this.nesting++;
    fill();
    this.nesting--;
    const blocks = this.flow.finish();
    this.flow = outer;
    return blocks;
  }

  blocksIn(element: Element): BlockNode[] {
    return this.gather(() => forEachFlatChild(element, this.read));
  }

  /** For rules that walk their own parts: whether to go into one, which then counts as included. */
  enters(element: Element): boolean {
    if (!this.accepts(element) || isHidden(element)) return false;
    this.include(element);
    return true;
  }

  include(element: Element): void {
    this.included?.add(element);
  }

  hasIncluded(element: Element): boolean {
    return !!this.included?.has(element);
  }

  /** For rules that read an element in one piece. */
  includeWhole(element: Element): void {
    if (!this.included) return;
    this.included.add(element);
    if (element.firstElementChild) for (const part of element.querySelectorAll('*')) this.included.add(part);
  }

  /** For rules that skip or reorder parts of an element, whose blocks the whole page then can't reuse. */
  noteLeftOut(): void {
    this.nodesLeftOut++;
  }

  private accepts(node: Node): boolean {
    const onPassing = this.consumed.size ? this.consumed.get(node) : undefined;
    onPassing?.();
    const isAccepted = onPassing === undefined && node !== this.selection.headline && this.keeps(node);
    if (!isAccepted) this.nodesLeftOut++;
    return isAccepted;
  }

  private readElement(element: Element): void {
    const { flow, included, nodesLeftOut } = this;
    const earlier = included ? undefined : this.cache.get(element);
    if (earlier) return earlier.blocks.slice(earlier.from, earlier.to).forEach((block) => flow.addBlock(block));

    const display = displayOf(element);
    const hidden = display === 'none';
    const from =
      included && !hidden && !this.nesting && !flow.lastInline && display !== 'inline' ? flow.finish().length : null;
    if (!hidden) included?.add(element);
    const rules = this.rulesFor(element);
    let isRead = false;
    for (let index = 0; index < rules.length && !isRead; index++) {
      const rule = rules[index] as ElementRule;
      isRead = (!hidden || !!rule.evenIfHidden) && rule.read(element, this);
    }
    if (!isRead && !hidden) this.readContent(element);
    if (from === null || flow.lastInline || nodesLeftOut !== this.nodesLeftOut) return;
    const blocks = flow.finish();
    this.cache.set(element, { blocks, from, to: blocks.length });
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
