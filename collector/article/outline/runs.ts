import { MEDIUM_KINDS, type BlockKind, type MediumKind, type Tally } from './types';

/** An element on the way down the page. */
export interface Place {
  element: Element;
  tag: string;
  parent: Place | null;
  depth: number;
  /** Its index among the outline's boxes, once it has one. */
  box: number;
}

/** A block that is still being collected. If it ends up with no text, it becomes a medium. */
export interface Run {
  /** The innermost element that holds all of it. */
  place: Place;
  kind: BlockKind;
  level: number;
  medium: MediumKind;
  text: string;
  address: string;
  nodes: Node[];
  inner: Element[];
  tally: Tally;
}

export function startRun(place: Place, level: number): Run {
  const tally = {
    characters: 0,
    linked: 0,
    bold: 0,
    italic: 0,
    control: 0,
    links: 0,
    jumps: 0,
    homeLinks: 0,
    outLinks: 0,
    sponsored: 0,
    beforeLink: 0,
    pictures: 0,
    fields: 0,
    lines: 0,
  };
  return {
    place,
    kind: level ? 'heading' : 'text',
    level,
    medium: 'rule',
    text: '',
    address: '',
    nodes: [],
    inner: [],
    tally,
  };
}

export function addMedium(run: Run, kind: MediumKind): void {
  if (MEDIUM_KINDS.indexOf(kind) > MEDIUM_KINDS.indexOf(run.medium)) run.medium = kind;
}

/** One run in place of all those inside an element. */
export function joinRuns(parts: Run[], place: Place, kind: BlockKind): Run {
  const whole = startRun(place, 0);
  const sum = whole.tally;
  for (const { tally, text, address, medium } of parts) {
    sum.characters += tally.characters;
    sum.linked += tally.linked;
    sum.bold += tally.bold;
    sum.italic += tally.italic;
    sum.control += tally.control;
    sum.links += tally.links;
    sum.jumps += tally.jumps;
    sum.homeLinks += tally.homeLinks;
    sum.outLinks += tally.outLinks;
    sum.sponsored += tally.sponsored;
    sum.pictures += tally.pictures;
    sum.fields += tally.fields;
    sum.lines += tally.lines;
    whole.text += ` ${text}`;
    whole.address ||= address;
    addMedium(whole, medium);
  }
  const first = parts[0];
  whole.inner = first ? [first.place.element, ...first.inner.slice(0, 2)] : [];
  whole.nodes = [place.element];
  whole.kind = kind;
  return whole;
}
