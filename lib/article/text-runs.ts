// The text that an article's Markdown shows, with the place in the source of each piece of it.
import { formulaText } from '~/lib/text/formula-text';
import type { Span } from '~/lib/text/spans';
import { footnoteMark, type Token } from './tokens';

/** A stretch of the text, and the token that gives it. */
export interface TextRun extends Span {
  token: Token;
}

const ENDS_LINE: Token['type'][] = ['paragraph', 'heading', 'task', 'cell', 'codeBlock', 'break'];

function shownText(token: Token): string {
  if (token.type === 'formula') return formulaText(token.tex);
  if (token.type === 'image') return token.title;
  if (token.type === 'reference') return `[${footnoteMark(token.label)}]`;
  return 'text' in token ? token.text : '';
}

export function textRuns(blocks: Token[]): { text: string; runs: TextRun[] } {
  let text = '';
  const runs: TextRun[] = [];
  function add(token: Token): void {
    const shown = shownText(token);
    if (shown) runs.push({ from: text.length, to: text.length + shown.length, token });
    text += token.type === 'footnote' ? `[${footnoteMark(token.label)}] ` : shown;
    token.children.forEach(add);
    if (ENDS_LINE.includes(token.type)) text += '\n';
  }
  blocks.forEach(add);
  return { text, runs };
}
