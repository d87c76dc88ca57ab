import { flatParent } from '../../../dom/flat-tree';

/** Finds the visible texts under any node without walking it again. */
export class TextIndex {
  private readonly ranges = new Map<Node, { from: number; to: number }>();
  /** How many characters come before each text. */
  private readonly offsets = [0];

  constructor(private readonly texts: Text[]) {
    const open: { from: number; to: number }[] = [];
    texts.forEach((text, index) => {
      const entered = [];
      let node: Node | null = text;
      for (; node && !this.ranges.has(node); node = flatParent(node)) {
        const range = { from: index, to: texts.length };
        this.ranges.set(node, range);
        entered.unshift(range);
      }
      const shared = node && this.ranges.get(node);
      while (open.length && open[open.length - 1] !== shared) open.pop()!.to = index;
      open.push(...entered);
      this.offsets.push((this.offsets[index] ?? 0) + text.data.trim().length);
    });
  }

  textsIn(node: Node): Text[] {
    const range = this.ranges.get(node);
    return range ? this.texts.slice(range.from, range.to) : [];
  }

  lengthOf(...nodes: Node[]): number {
    return nodes.reduce((sum, node) => {
      const { from = 0, to = 0 } = this.ranges.get(node) ?? {};
      return sum + (this.offsets[to] ?? 0) - (this.offsets[from] ?? 0);
    }, 0);
  }

  /** The place of the node's first text among all texts. */
  positionOf(node: Node): number {
    return this.ranges.get(node)?.from ?? -1;
  }
}
