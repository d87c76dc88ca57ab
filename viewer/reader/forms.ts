// The HTML of each form of the article. What only one form shows has `data-skip`, so that all have the same text.
import { articleHtml } from '~/lib/article/html';
import { textRuns } from '~/lib/article/text-runs';
import { parseMarkdown } from '~/lib/article/tokens';
import { escapeHtml } from '~/lib/text/html';
import type { ReaderArticle, ReaderState } from '~/types/reader';
import { typesetter } from './deferred';

const LIST_MARKER = /^ *(?:[•◦☑☐]|(?:\d{1,9}|[a-z]|[ivxl]+)\.(?: [☑☐])?) /gim;

function plainHtml(text: string): string {
  const paragraphs = text.split(/\n{2,}/).filter((paragraph) => paragraph.trim());
  return paragraphs
    .map(escapeHtml)
    .map((html) => {
      // A single numbered line is more likely a heading than a list.
      const isList = html.includes('\n') || html.startsWith('•');
      return `<p>${isList ? html.replace(LIST_MARKER, '<span data-skip>$&</span>') : html}</p>`;
    })
    .join('');
}

function sourceHtml(markdown: string): string {
  const written = (from: number, to: number): string => escapeHtml(markdown.slice(from, to));
  const blocks = parseMarkdown(markdown).map((block) => {
    const { text, runs } = textRuns([block]);
    let [html, inSource, inText] = ['', block.from, 0];
    const addMarkup = (sourceEnd: number, textEnd: number): void => {
      const standsFor = escapeHtml(text.slice(inText, textEnd));
      const counts = standsFor ? `data-text="${standsFor}"` : 'data-skip';
      if (sourceEnd > inSource) html += `<span class="markup" ${counts}>${written(inSource, sourceEnd)}</span>`;
      [inSource, inText] = [sourceEnd, textEnd];
    };
    for (const { token, from, to } of runs) {
      addMarkup(token.from, from);
      if (token.type === 'text') html += written(token.from, token.to);
      else addMarkup(token.to, to);
      [inSource, inText] = [token.to, to];
    }
    addMarkup(block.to, inText);
    return `<p dir="auto">${html}</p>`;
  });
  return blocks.join('');
}

export function formHtml({ form, text, captions }: ReaderArticle): string {
  if (form === 'formatted') return articleHtml(text, { typesetter, captions });
  return form === 'source' ? sourceHtml(text) : plainHtml(text);
}

export function introHtml({ notice, byline, length, offersWholePage }: ReaderState['intro']): string {
  const [title, detail] = (notice ?? []).map(escapeHtml);
  return [
    notice && `<p class="notice" role="status"><strong>${title}</strong> ${detail}</p>`,
    `<div>${byline && `<p class="byline"><bdi>${escapeHtml(byline)}</bdi></p>`}<p>${escapeHtml(length)}</p></div>`,
    offersWholePage && '<button>Whole page</button>',
  ]
    .filter(Boolean)
    .join('');
}
