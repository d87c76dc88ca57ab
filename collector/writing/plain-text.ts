import { formulaText } from '~/lib/text/formula-text';
import { proseScript } from '~/lib/text/scripts';
import { collapseSpaces } from '~/lib/text/spaces';
import type { BlockNode, InlineNode, ListItem, Tree } from './tree';

function textOf(inline: InlineNode, before: InlineNode | undefined): string {
  switch (inline.kind) {
    case 'text':
      return inline.text;
    case 'break':
      return '\n';
    case 'script':
      return proseScript(inline.tag, inlineText(inline.content), before?.kind === 'text' ? before.text.slice(-3) : '');
    case 'formula':
      return formulaText(inline.tex);
    case 'mark':
      return `[${inline.note.label}]`;
    case 'picture':
    case 'player':
      return '';
  }
}

export function inlineText(content: InlineNode[]): string {
  let text = '';
  let hasHoles = false;
  for (let index = 0; index < content.length; index++) {
    const piece = textOf(content[index] as InlineNode, content[index - 1]);
    hasHoles ||= !piece;
    text += piece;
  }
  // A picture leaves the spaces and breaks on both of its sides.
  return hasHoles ? text.replace(/\s{2,}/g, (spaces) => (spaces.includes('\n') ? '\n' : ' ')).trim() : text;
}

export function itemMarker({ number, letters, checked }: ListItem): string {
  const box = checked === undefined ? '' : checked ? '☑ ' : '☐ ';
  return number === null ? box || '• ' : `${letters ?? number}. ${box}`;
}

function hanging(marker: string, text: string): string {
  return text && marker + text.replace(/\n(?!\n)/g, `\n${' '.repeat(marker.length)}`);
}

function blockText(block: BlockNode): string {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return inlineText(block.content);
    case 'code':
      return block.code;
    case 'formula':
      return formulaText(block.tex);
    case 'quote':
      return blocksText(block.blocks, '\n\n');
    case 'list':
      return joinFilled(
        block.items.map((item) => hanging(itemMarker(item), blocksText(item.blocks, '\n'))),
        '\n',
      );
    case 'table':
      return joinFilled(
        block.rows.map((cells) =>
          cells
            .map((cell) => collapseSpaces(inlineText(cell)))
            .join('\t')
            .trimEnd(),
        ),
        '\n',
      );
    case 'rule':
      return '';
  }
}

const joinFilled = (texts: string[], separator: string): string => texts.filter(Boolean).join(separator);

const blocksText = (blocks: BlockNode[], separator: string): string => joinFilled(blocks.map(blockText), separator);

export function plainTextOf({ title, blocks, notes }: Tree): string {
  const noteTexts = notes.map((note) => hanging(`[${note.label}] `, blocksText(note.blocks, '\n')));
  return joinFilled([title, blocksText(blocks, '\n\n'), joinFilled(noteTexts, '\n')], '\n\n');
}
