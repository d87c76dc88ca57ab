// The article as HTML, for the reader and the PDF alike. All that comes from the page is escaped here.
import { isOpenable } from '~/lib/address/openable';
import { atOnce, mapInSteps, type Steps } from '~/lib/async/steps';
import { formulaText } from '~/lib/text/formula-text';
import { escapeHtml } from '~/lib/text/html';
import { collapseSpaces } from '~/lib/text/spaces';
import { descendants, footnoteMark, parseMarkdownInSteps, textOf, type Token } from './tokens';
import type { Typesetter } from './typesetting';

export interface HtmlOptions {
  typesetter: Typesetter;
  /** The `data:` address of each picture that could be had, by its own. Without this, pictures get a `data-src`. */
  pictures?: ReadonlyMap<string, string>;
  /** The captions that the page gives its pictures. A paragraph that repeats one under a picture is set as one. */
  captions?: string[];
}

const EMOJI = /^[\p{Extended_Pictographic}\p{Regional_Indicator}][^\p{L}]{0,10}$/u;
const NUMBER = /^[^\p{L}\d]{0,3}\d[^\p{L}]{0,24}$/u;
const LONG_WORD = /\S{18}/;
const PROSE_LETTERS = 40;
const CELL_PADDING_LETTERS = 2;
const ELEMENTS = { quote: 'blockquote', item: 'li', em: 'em', strong: 'strong', del: 'del' };

export function missingPictureHtml(alt: string): string {
  return `<span class="missing" data-skip>${escapeHtml(alt || 'Picture not available')}</span>`;
}

function pictureHtml({ href, alt, title }: Token & { type: 'image' }, { pictures }: HtmlOptions): string {
  if (!title && EMOJI.test(alt)) return escapeHtml(alt);
  const caption = title && `<span class="caption">${escapeHtml(title)}</span>`;
  if (pictures && !pictures.has(href)) return missingPictureHtml(alt) + caption;
  const source = pictures ? `src="${pictures.get(href)}"` : `data-src="${escapeHtml(href)}"`;
  return `<img ${source} alt="${escapeHtml(alt)}">${caption}`;
}

/** `data-text` is what stands for the formula in a quotation and in a search. */
function formulaHtml({ tex, display }: Token & { type: 'formula' }, { typesetter }: HtmlOptions): string {
  const text = escapeHtml(formulaText(tex));
  const opening = `<span class="formula${display ? ' display' : ''}" dir="ltr" data-text="${text}">`;
  try {
    return `${opening}${typesetter.formula(tex, display)}</span>`;
  } catch {
    // Pages define macros of their own, which are not kept.
    return `${opening}<em>${text}</em></span>`;
  }
}

function linkHtml(href: string, content: string): string {
  return isOpenable(href) ? `<a href="${escapeHtml(href)}">${content}</a>` : content;
}

/** Numbers never break, and only a very long word may, or a column of prose would squeeze all the others. */
function cellClass(cell: Token): string {
  const text = textOf(cell.children);
  return NUMBER.test(text) ? 'number' : LONG_WORD.test(text) ? 'long' : text.length > PROSE_LETTERS ? 'prose' : '';
}

/** In letters, the least width in which no number or ordinary word of a table breaks. */
function leastWidth({ children: rows }: Token): number {
  const widths: number[] = [];
  for (const { children: cells } of rows) {
    cells.forEach((cell, column) => {
      const text = textOf(cell.children);
      const words = NUMBER.test(text) ? [text] : (text.match(/\S{1,17}/g) ?? []);
      widths[column] = words.reduce((most, { length }) => Math.max(most, length), widths[column] ?? 0);
    });
  }
  return widths.reduce((sum, width) => sum + width + CELL_PADDING_LETTERS, 0);
}

function tableHtml(table: Token, options: HtmlOptions): string {
  const [header, ...rows] = table.children;
  const rowHtml = (cells: Token[], tag: string): string =>
    `<tr>${cells.map((cell) => `<${tag} class="${cellClass(cell)}">${tokensHtml(cell.children, options)}</${tag}>`).join('')}</tr>`;
  const columns = header?.children ?? [];
  const head = columns.some(({ children }) => children.length) ? `<thead>${rowHtml(columns, 'th')}</thead>` : '';
  const body = rows.map(({ children }) => rowHtml(children, 'td')).join('');
  return `<div class="table" tabindex="0" style="--letters:${leastWidth(table)}"><table>${head}<tbody>${body}</tbody></table></div>`;
}

function isFigure(token: Token | undefined): boolean {
  if (token?.type !== 'paragraph') return false;
  return descendants(token.children).some(({ type }) => type === 'image') && !textOf(token.children).trim();
}

/** A post of a thread opens with `**author** · date`. */
function isPostByline({ children: [author, ...rest] }: Token): boolean {
  return author?.type === 'strong' && /^ · .{1,60}$/.test(textOf(rest));
}

function paragraphClass(token: Token, previous: Token | undefined, { captions }: HtmlOptions): string {
  if (isFigure(token)) return ' class="figure"';
  if (isPostByline(token)) return ' class="post-byline"';
  return isFigure(previous) && captions?.includes(collapseSpaces(textOf(token.children))) ? ' class="caption"' : '';
}

function tokenHtml(token: Token, previous: Token | undefined, options: HtmlOptions): string {
  const content = (): string => tokensHtml(token.children, options);
  switch (token.type) {
    case 'text':
    case 'escape':
      return escapeHtml(token.text);
    case 'paragraph':
      return `<p${paragraphClass(token, previous, options)}>${content()}</p>`;
    case 'heading':
      return `<h${token.level}>${content().trim()}</h${token.level}>`;
    case 'list':
      return token.start === null ? `<ul>${content()}</ul>` : `<ol start="${token.start}">${content()}</ol>`;
    case 'task':
      return `<p class="task"><span data-skip>${token.checked ? '☑' : '☐'}</span>${content()}</p>`;
    case 'table':
      return tableHtml(token, options);
    case 'codeBlock':
      return `<pre dir="ltr" tabindex="0"><code>${options.typesetter.code(textOf(token.children), token.language)}</code></pre>`;
    case 'code':
      return `<code dir="ltr">${escapeHtml(token.text)}</code>`;
    case 'formula':
      return formulaHtml(token, options);
    case 'link':
      return linkHtml(token.href, content());
    case 'autolink':
      return linkHtml(token.href, escapeHtml(token.text));
    case 'image':
      return pictureHtml(token, options);
    case 'reference': {
      const [label, mark] = [token.label, footnoteMark(token.label)].map(escapeHtml);
      return `<sup><a class="reference" href="#note-${label}" aria-label="Footnote ${mark}">[${mark}]</a></sup>`;
    }
    case 'footnote': {
      const [label, mark] = [token.label, footnoteMark(token.label)].map(escapeHtml);
      return `<div class="footnote" id="note-${label}"><span>[${mark}] </span><div>${content()}</div></div>`;
    }
    case 'tag':
      return token.html;
    case 'break':
      return '<br>';
    case 'rule':
      return '<hr>';
    default: {
      const element = ELEMENTS[token.type as keyof typeof ELEMENTS];
      return `<${element}>${content()}</${element}>`;
    }
  }
}

function tokensHtml(tokens: Token[], options: HtmlOptions): string {
  return tokens.map((token, index) => tokenHtml(token, tokens[index - 1], options)).join('');
}

/** The footnotes come last, also those of an article's earlier pages. */
export function* articleHtmlInSteps(markdown: string, options: HtmlOptions): Steps<string> {
  const blocks = yield* parseMarkdownInSteps(markdown);
  function* part(isFootnotes: boolean): Steps<string> {
    const own = blocks.filter(({ type }) => (type === 'footnote') === isFootnotes);
    return (yield* mapInSteps(own.entries(), ([index, block]) => tokenHtml(block, own[index - 1], options))).join('');
  }
  const [body, footnotes] = [yield* part(false), yield* part(true)];
  return body + (footnotes && `<div class="footnotes">${footnotes}</div>`);
}

export function articleHtml(markdown: string, options: HtmlOptions): string {
  return atOnce(articleHtmlInSteps(markdown, options));
}
