import type { Block, Head, MediumKind } from '../outline/types';
import type { Cues } from './cues';
import type { NameFeatures, Scores } from './lexicon';
import type { TextShape } from './text';

/** Sums over some blocks. */
export interface Totals {
  blocks: number;
  size: number;
  linked: number;
  /** The size of what reads as sentences. */
  prose: number;
  headings: number;
  /** Headings that lead to another page of the site. */
  teaserHeadings: number;
  pictures: number;
  fields: number;
  sponsored: number;
  /** Blocks with a button, and short ones with a price, a date, or a word for comments, adverts or further reading. */
  controls: number;
  prices: number;
  dates: number;
  commentLabels: number;
  advertLabels: number;
  onwardLabels: number;
  /** The mean lexicon score of each block, times its size. */
  score: number;
}

/** A box, with its relations and the sums over what it holds. */
export interface Region extends Totals {
  index: number;
  tag: string;
  name: string;
  naming: NameFeatures;
  /** Its own hints and those of its ancestors, as far as they are not wrappers of the whole page. */
  hints: bigint;
  parent: Region | null;
  depth: number;
  /** It holds the passages from `first` up to `end`. */
  first: number;
  end: number;
  /** The nearest ancestor that holds more passages. */
  wider: Region | null;
  /** Sums over the siblings that have its tag and first class, itself included. */
  alike: Peers;
  /** How many of those come before it. */
  rank: number;
  /** Sums over the passages that have its path of tags and first classes. */
  path: Peers;
}

export interface Peers extends Totals {
  id: number;
  members: number;
}

/** A block, with its measures. */
export interface Passage extends Totals {
  index: number;
  block: Block;
  region: Region;
  shape: TextShape;
  words: string[];
  wording: Scores;
  cues: Cues;
  inner: NameFeatures;
  linkShare: number;
  /** The hints of its region, with those of the elements inside it if it is short. */
  hints: bigint;
}

export interface PlacedMedium {
  region: Region;
  kind: MediumKind;
  next: number;
}

export interface PageFeatures {
  head: Head;
  page: Region;
  regions: Region[];
  passages: Passage[];
  media: PlacedMedium[];
  /** How many groups of peers there are. */
  peerCount: number;
}
