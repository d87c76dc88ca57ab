/** Either may be empty. */
export interface Byline {
  author: string;
  date: string;
}

export interface Post extends Byline {
  /** All that the post takes up in the page. */
  nodes: [Element, ...Node[]];
  /** The part of it that its author wrote. */
  body: Node[];
  replies: Post[];
}

export interface Thread {
  /** The byline of the text before the posts, if that is an opening post in markup of its own. */
  opening: Byline | null;
  posts: Post[];
}

/** A group of tabs or slides. */
export interface Panels {
  all: Element[];
  /** Without clones, in the order that a reader sees. */
  shown: Element[];
  /** The tab of each shown panel. Slides have none. */
  tabs: Element[];
}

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
  thread: Thread | null;
  panels: Panels[];
}

/** The whole body, under the same title. */
export function wholePage({ title, headline }: Pick<Selection, 'title' | 'headline'>): Selection {
  return {
    found: false,
    title,
    headline,
    root: document.body ?? document.documentElement,
    keeps: () => true,
    thread: null,
    panels: [],
  };
}
