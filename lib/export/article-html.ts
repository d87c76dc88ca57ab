// The article for printing, from the rows that the reader shows. All that comes from the page is escaped here.
import { markdownRows, type Block, type Row, type Table } from '~/lib/article/rows';
import { textOf, type Inline, type Span } from '~/lib/article/spans';
import { escapeHtml, type InlinedPictures } from './html';

const STYLE_TAGS = ['code', 'em', 'strong', 'del'] as const;
/** A table with more columns is set in small type. */
const MOST_COLUMNS = 6;

function captionHtml({ caption }: Span): string {
  return caption ? `<span class="caption quiet">${escapeHtml(caption)}</span>` : '';
}

function pictureHtml(src: string, alt: string, pictures: InlinedPictures): string {
  const data = pictures.get(src);
  if (!data) return `<span class="missing">${escapeHtml(alt || 'Picture not available')}</span>`;
  return `<img src="${data}" alt="${escapeHtml(alt)}">`;
}

function spanHtml(span: Span, pictures: InlinedPictures): string {
  const { text, picture, script, note, href } = span;
  const tags = [...STYLE_TAGS.filter((tag) => span[tag]), ...(note ? ['sup'] : script ? [script] : [])];
  const inner = picture ? pictureHtml(picture, text, pictures) : escapeHtml(text).replaceAll('\n', '<br>');
  const styled = tags.reduce((html, tag) => `<${tag}>${html}</${tag}>`, inner);
  return (href ? `<a href="${escapeHtml(href)}">${styled}</a>` : styled) + captionHtml(span);
}

function inlineHtml(content: Inline, pictures: InlinedPictures): string {
  const spans = content.spans().map((span) => spanHtml(span, pictures));
  return spans.join('');
}

/** Only a cell with a very long word may break words, or a column of prose would squeeze all the others. */
function cellHtml(cell: Inline, tag: string, pictures: InlinedPictures): string {
  const hasLongWord = /\S{18}/.test(textOf(cell.spans()));
  return `<${tag}${hasLongWord ? ' class="long"' : ''}>${inlineHtml(cell, pictures)}</${tag}>`;
}

function tableHtml({ header, rows }: Table, pictures: InlinedPictures): string {
  const rowHtml = (cells: Inline[], tag: string): string =>
    `<tr>${cells.map((cell) => cellHtml(cell, tag, pictures)).join('')}</tr>`;
  const columns = (header ?? rows[0] ?? []).length;
  const head = header ? `<thead>${rowHtml(header, 'th')}</thead>` : '';
  const body = rows.map((cells) => rowHtml(cells, 'td')).join('');
  return `<table class="${columns > MOST_COLUMNS ? 'wide' : ''}">${head}<tbody>${body}</tbody></table>`;
}

function blockHtml(block: Block, pictures: InlinedPictures): string {
  switch (block.type) {
    case 'paragraph':
      return `<p>${inlineHtml(block.content, pictures)}</p>`;
    case 'heading':
      return `<h${block.level}>${inlineHtml(block.content, pictures)}</h${block.level}>`;
    case 'code':
    case 'source':
      return `<pre dir="ltr">${escapeHtml(block.code)}</pre>`;
    case 'formula':
      return `<p class="formula" dir="ltr">${escapeHtml(block.text)}</p>`;
    case 'table':
      return tableHtml(block, pictures);
    case 'rule':
      return '<hr>';
  }
}

/** A row opens its new frames and closes those that the next row is not in. */
function rowHtml({ block, frames, note }: Row, next: Row | undefined, pictures: InlinedPictures): string {
  const opening = frames
    .filter(({ opens }) => opens)
    .map(({ kind, marker = '' }) =>
      kind === 'quote'
        ? '<blockquote>'
        : `<div class="${note ? 'item note' : 'item'}"><span class="marker">${escapeHtml(marker)}</span>`,
    );
  const kept = next?.frames.filter(({ opens }) => !opens).length ?? 0;
  const closing = frames.slice(kept).map(({ kind }) => (kind === 'quote' ? '</blockquote>' : '</div>'));
  return opening.join('') + blockHtml(block, pictures) + closing.reverse().join('');
}

export function articleHtml(markdown: string, pictures: InlinedPictures): string {
  return markdownRows(markdown)
    .map((row, index, rows) => rowHtml(row, rows[index + 1], pictures))
    .join('\n');
}
