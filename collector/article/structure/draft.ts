import { flatParent } from '../../dom/flat-tree';
import type { PageFeatures, Passage, PlacedMedium } from '../features/types';
import type { LiveNodes } from '../outline/types';

/** The article as the model chose it, while the page's structure adds to it. */
export class Draft {
  private readonly passages = new Map<Node, Passage>();

  constructor(
    readonly features: PageFeatures,
    readonly live: LiveNodes,
    readonly headline: Passage | null,
    readonly chosen: Set<Passage>,
    readonly media: Set<PlacedMedium>,
  ) {
    for (const passage of features.passages) {
      for (const node of live.blocks[passage.index] ?? []) this.passages.set(node, passage);
    }
  }

  /** The passage that holds a live node. */
  passageOf(node: Node | null | undefined): Passage | undefined {
    while (node && !this.passages.has(node)) node = flatParent(node);
    return node ? this.passages.get(node) : undefined;
  }

  isChosen(node: Node): boolean {
    return this.chosen.has(this.passageOf(node) as Passage);
  }
}
