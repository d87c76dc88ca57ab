/** Which parts of the live page make the article. Choosing them and writing them out meet here and nowhere else. */
export interface Selection {
  /** False when the page has no main content, and the whole visible body is kept instead. */
  found: boolean;
  title: string;
  /** The element that shows the title, which the body of the text leaves out. */
  headline: Element | null;
  /** An element that holds everything kept. */
  root: Element;
  /**
   * Whether to go into an element, or take a text node. It is asked from `root` down, and only about children of
   * what it has accepted. Hidden nodes are left out separately, so it may accept them.
   */
  keeps(node: Node): boolean;
  /** The captions that are written as the title of their picture. */
  pictureTitles: Map<Element, string>;
}

/** The whole body, under the same title. */
export function wholePage({ title, headline }: Pick<Selection, 'title' | 'headline'>): Selection {
  return {
    found: false,
    title,
    headline,
    root: document.body ?? document.documentElement,
    keeps: () => true,
    pictureTitles: new Map(),
  };
}
