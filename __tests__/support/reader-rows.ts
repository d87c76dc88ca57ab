import { markdownInline, textOf } from '~/lib/article/spans';
import { trickyText } from '../collector/fixtures/writing/tricky-text';
import { PARAGRAPHS } from '../factories/page';

export const someText = trickyText.filter((text) => text.trim());
export const spansIn = (source) => markdownInline(source).spans();
export const textIn = ({ block }) =>
  block.code ?? block.text ?? (block.content ? textOf(block.content.spans()) : block.type);
/** Each row as its frames and text. A frame that an earlier row opened is a space. */
export const outline = (rows) =>
  rows.map((row) => row.frames.map(({ opens, marker }) => (opens ? (marker ?? '>') : ' ')).join('') + textIn(row));
export const entries = (count, from = 0) =>
  Array.from({ length: count }, (_, at) => `Entry ${from + at}. ${PARAGRAPHS[at % 4]}`);
