import { PLAIN, type BlockNode, type InlineNode, type Style } from '../tree';

/** What sets an element off from its neighbours: nothing, a space where words would run together, or a new block. */
export type Gap = 'none' | 'word' | 'block';

/** Soft hyphens, control characters and the like, which would only break a search. */
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u2060\ufeff]/g;
/** An ideographic space is part of the writing, as between the halves of a name. */
const SPACES_TO_COLLAPSE = /[^\S\u3000]{2,}|[^\S \u3000]/g;
/** Zero-width spaces hold empty paragraphs open, and private characters are the glyphs of icon fonts. */
const BLANK = /^[\s\u200b\u200e\u200f\ue000-\uf8ff]*$/;
/** Anything that one of the three above may act on. */
const NEEDS_CLEANING = /  |[\0-\x1f\x7f-\xa0\xad\u1680\u2000-\u200f\u2028-\u202f\u205f\u2060\ue000-\uf8ff\ufeff]/;
const NO_SPACE_BEFORE = '.,:;!?%)]';
const NO_SPACE_AFTER = '([$£€¥₹';

/** French keeps its punctuation on the line of its word with a no-break space. */
function collapsed(spaces: string, at: number, text: string): string {
  const isNoBreak = spaces === '\xa0' || spaces === '\u202f';
  return isNoBreak && (text[at - 1] === '«' || '»:;!?'.includes(text.charAt(at + 1))) ? spaces : ' ';
}

function sharedStyle(a: Style, b: Style): Style {
  if (a === b) return a;
  return {
    strong: a.strong && b.strong,
    em: a.em && b.em,
    strike: a.strike && b.strike,
    code: a.code && b.code,
    href: a.href === b.href ? a.href : null,
  };
}

function isSameStyle(a: Style, b: Style): boolean {
  return (
    a === b ||
    (a.strong === b.strong && a.em === b.em && a.strike === b.strike && a.code === b.code && a.href === b.href)
  );
}

/** Gathers text and blocks as a browser lays them out. Spaces and breaks wait until something follows them. */
export class Flow {
  private readonly blocks: BlockNode[] = [];
  private line: InlineNode[] = [];
  private waiting: 'none' | 'word' | 'space' | 'break' = 'none';
  private waitingStyle = PLAIN;
  /** Kept apart because reading the end of a string that is still growing would copy all of it. */
  private lastCharacter = '';

  /** Whether the next text would follow earlier text with nothing between. */
  get touchesText(): boolean {
    return this.waiting === 'none' && this.lastCharacter !== '';
  }

  get lastInline(): InlineNode | undefined {
    return this.line[this.line.length - 1];
  }

  addText(raw: string, style: Style): void {
    const isOrdinary = !NEEDS_CLEANING.test(raw);
    const text = isOrdinary ? raw : raw.replace(INVISIBLE_CHARACTERS, '');
    const words = text.trim();
    if (!words || (!isOrdinary && BLANK.test(words))) return words === text ? undefined : this.addSpace(style);
    if (text[0] !== words[0]) this.addSpace(style);
    if (
      this.waiting === 'word' &&
      (NO_SPACE_BEFORE.includes(words.charAt(0)) || NO_SPACE_AFTER.includes(this.lastCharacter || ' '))
    ) {
      this.waiting = 'none';
    }
    this.add({ kind: 'text', text: isOrdinary ? words : words.replace(SPACES_TO_COLLAPSE, collapsed), style });
    this.lastCharacter = words.charAt(words.length - 1);
    if (text[text.length - 1] !== this.lastCharacter) this.addSpace(style);
  }

  addSpace(style: Style): void {
    if (this.waiting === 'break' || this.waiting === 'space') return;
    this.waiting = 'space';
    this.waitingStyle = style;
  }

  /** Two breaks in a row are how many pages end a paragraph. */
  addBreak(style: Style): void {
    if (this.waiting === 'break') return this.endParagraph();
    this.waiting = 'break';
    this.waitingStyle = { ...style, code: false };
  }

  add(inline: InlineNode): void {
    const previous = this.lastInline;
    if (previous && this.waiting !== 'none') {
      const style = sharedStyle(sharedStyle(previous.style, this.waitingStyle), inline.style);
      this.append(this.waiting === 'break' ? { kind: 'break', style } : { kind: 'text', text: ' ', style });
    }
    this.append(inline);
    this.waiting = 'none';
    this.lastCharacter = '';
  }

  /** Removes the last character. */
  retract(): void {
    const previous = this.lastInline;
    if (previous?.kind !== 'text') return;
    const rest = previous.text.slice(0, -1);
    previous.text = rest.trimEnd();
    if (previous.text !== rest) this.addSpace(previous.style);
    if (!previous.text) this.line.pop();
  }

  separate(gap: Gap, style: Style): void {
    if (gap === 'block') return this.endParagraph();
    if (gap === 'none' || this.waiting !== 'none') return;
    this.waiting = 'word';
    this.waitingStyle = style;
  }

  addBlock(block: BlockNode): void {
    this.endParagraph();
    this.blocks.push(block);
  }

  /** Ends the open paragraph, and gives the blocks so far. */
  finish(): BlockNode[] {
    this.endParagraph();
    return this.blocks;
  }

  private append(inline: InlineNode): void {
    const previous = this.lastInline;
    if (inline.kind === 'text' && previous?.kind === 'text' && isSameStyle(previous.style, inline.style)) {
      previous.text += inline.text;
    } else {
      this.line.push(inline);
    }
  }

  private endParagraph(): void {
    this.waiting = 'none';
    if (!this.line.length) return;
    this.blocks.push({ kind: 'paragraph', content: this.line });
    this.line = [];
    this.lastCharacter = '';
  }
}
