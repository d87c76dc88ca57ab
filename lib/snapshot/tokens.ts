// Markup as tags and text. A parser would close and move elements by rules that differ from a browser's.
import { Tokenizer } from 'htmlparser2';

const PIECE_LENGTH = 4 * 1024;

export interface StartTag {
  type: 'start';
  name: string;
  attributes: Map<string, string>;
}

export type Token = StartTag | { type: 'end'; name: string } | { type: 'text' | 'doctype'; text: string };

/** Names are in lower case, and comments are left out. The text of `<style>`, `<textarea>` and `<xmp>` is not decoded. */
export function* tokensOf(markup: string): Generator<Token, void> {
  const ready: Token[] = [];
  let tag: StartTag;
  let [attribute, value] = ['', ''];
  const nameAt = (start: number, end: number): string => markup.slice(start, end).toLowerCase();
  const ignore = (): void => undefined;
  const tokenizer = new Tokenizer(
    {},
    {
      ontext: (start, end) => ready.push({ type: 'text', text: markup.slice(start, end) }),
      ontextentity: (code) => ready.push({ type: 'text', text: String.fromCodePoint(code) }),
      onopentagname: (start, end) => (tag = { type: 'start', name: nameAt(start, end), attributes: new Map() }),
      onattribname: (start, end) => ([attribute, value] = [nameAt(start, end), '']),
      onattribdata: (start, end) => (value += markup.slice(start, end)),
      onattribentity: (code) => (value += String.fromCodePoint(code)),
      onattribend: () => tag.attributes.set(attribute, value),
      onopentagend: () => ready.push(tag),
      // Only an XHTML page is written with these.
      onselfclosingtag: () => ready.push(tag, { type: 'end', name: tag.name }),
      onclosetag: (start, end) => ready.push({ type: 'end', name: nameAt(start, end) }),
      ondeclaration: (start, end) => ready.push({ type: 'doctype', text: markup.slice(start, end) }),
      oncdata: ignore,
      oncomment: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    },
  );
  for (let start = 0; start < markup.length; start += PIECE_LENGTH) {
    tokenizer.write(markup.slice(start, start + PIECE_LENGTH));
    // The caller can pause within a long `data:` address too.
    yield* ready.length ? ready.splice(0) : [{ type: 'text', text: '' } as const];
  }
  tokenizer.end();
  yield* ready;
}
