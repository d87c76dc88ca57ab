// A page cut into blocks of text, as plain data: training reads the same outline that the app does.

/** An element that holds a block or a medium. Parents come before their children, and the body is first. */
export interface Box {
  /** Index of the parent, or -1. */
  parent: number;
  tag: string;
  /** Its class, id, role and the like, joined by spaces. */
  name: string;
}

/** Lists, tables, code, figures and quotations are one block each, so they are kept or dropped whole. */
export type BlockKind = 'text' | 'heading' | 'list' | 'table' | 'code' | 'figure' | 'quote';

/** What is added up over a block. Those named for a style count characters. */
export interface Tally {
  characters: number;
  linked: number;
  bold: number;
  italic: number;
  /** In buttons and labels. */
  control: number;
  links: number;
  /** Links to a place in this page. */
  jumps: number;
  /** Links to the front page of a site. */
  homeLinks: number;
  /** Links to other sites. */
  outLinks: number;
  /** Links with `rel="sponsored"` or `nofollow`. */
  sponsored: number;
  /** The characters before the first link. */
  beforeLink: number;
  pictures: number;
  fields: number;
  lines: number;
}

/** How a block's box is drawn, in CSS pixels. */
export interface TextStyle {
  fontSize: number;
  colour: string;
  left: number;
  width: number;
}

export interface Block extends Tally {
  /** The innermost box that holds all of it. */
  box: number;
  kind: BlockKind;
  /** 1 to 6 in a heading, else 0. */
  level: number;
  text: string;
  /** The tags and classes of the first few elements inside it. */
  innerName: string;
  /** The `href` of its first link. */
  address: string;
  /** Null on a page without stylesheets, and for a block that is all links or is not drawn. */
  style: TextStyle | null;
}

/** In rising order of weight: a medium with several parts takes the kind of the weightiest. */
export const MEDIUM_KINDS = ['rule', 'icon', 'field', 'picture', 'player', 'formula'] as const;
export type MediumKind = (typeof MEDIUM_KINDS)[number];

/** Something with no text that stands between blocks. */
export interface Medium {
  box: number;
  kind: MediumKind;
  /** Index of the block that follows it. */
  next: number;
}

/** What the page says of itself outside its body. */
export interface Head {
  url: string;
  title: string;
  /** The titles given for sharing. */
  socialTitles: string[];
  siteName: string;
  description: string;
  /** The Open Graph type. */
  type: string;
}

export interface Outline {
  head: Head;
  boxes: Box[];
  blocks: Block[];
  media: Medium[];
}

/** The live nodes behind an outline, under the same indices. */
export interface LiveNodes {
  boxes: Element[];
  blocks: Node[][];
  media: Node[][];
  /** Every visible text node that isn't blank, in order. */
  texts: Text[];
}
