// The report as a document for printing, which runs nothing and requests nothing.
import { articleHtmlInSteps } from '~/lib/article/html';
import { typesetter } from '~/lib/article/typesetting';
import { mapInSteps, type Steps } from '~/lib/async/steps';
import { markWithColour } from '~/lib/highlights/mark-markdown';
import { HIGHLIGHT_STYLE } from '~/lib/highlights/tints';
import { formatNumber } from '~/lib/text/format';
import { escapeHtml } from '~/lib/text/html';
import print from '~/viewer/dist/print.json';
import { highlightsAsMarkdown, withHighlights } from './highlights';
import type { Entry, Pair, ReportBlock, Report } from './report';
import { provenanceOf } from './report-text';

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";
/** About a dozen pages. */
const MAX_LISTING_LETTERS = 60_000;
const MAX_LISTING_LINES = 900;

/** The `data:` address of each picture that could be had, by its own address. It is base64, so needs no escaping. */
type InlinedPictures = ReadonlyMap<string, string>;

export interface PrintedPictures {
  captions?: string[];
  pictures: InlinedPictures;
  thumbnails: InlinedPictures;
}

function quiet(text: string): string {
  return `<p class="quiet" dir="auto">${escapeHtml(text)}</p>`;
}

function addressHtml(address: string): string {
  const text = escapeHtml(address);
  return /^https?:/.test(address) ? `<a href="${text}">${text}</a>` : text;
}

function entryHtml({ name, details, address, picture, note, depth }: Entry, pictures: InlinedPictures): string {
  const data = picture && pictures.get(picture);
  const thumbnail = picture ? `<div class="thumbnail">${data ? `<img src="${data}" alt="">` : ''}</div>` : '';
  const lines = [
    `<bdi>${escapeHtml(name)}</bdi> <span class="quiet">${details && `· ${escapeHtml(details)}`}</span>`,
    ...(note ? [`<span class="quiet">${escapeHtml(note)}</span>`] : []),
    ...(address ? [`<span class="quiet">${addressHtml(address)}</span>`] : []),
  ];
  return `<div class="entry"${depth ? ` style="--depth: ${depth}"` : ''}>${thumbnail}<div>${lines.join('<br>')}</div></div>`;
}

const marked = (severity?: string): string => (severity ? ` data-severity="${severity}"` : '');

function pairHtml({ key, value, share, severity }: Pair): string {
  const bar = share === undefined ? '' : `<td class="bar"><div style="width: ${Math.ceil(share * 100)}%"></div></td>`;
  return `<tr${marked(severity)}><th>${escapeHtml(key)}</th><td dir="auto">${escapeHtml(value)}</td>${bar}</tr>`;
}

function listingHtml(code: string): string {
  const start = code.slice(0, MAX_LISTING_LETTERS).replace(/[\ud800-\udbff]$/, '');
  const shown = start.split('\n', MAX_LISTING_LINES).join('\n');
  const notice =
    `Shortened: these are the first ${formatNumber(shown.length)} of ${formatNumber(code.length)} characters. ` +
    'The .txt and .md reports have them all.';
  return `${shown.length < code.length ? quiet(notice) : ''}<pre class="listing">${escapeHtml(shown)}</pre>`;
}

function* blockHtml(block: ReportBlock, report: Report, { thumbnails, ...options }: PrintedPictures): Steps<string> {
  function* rendered(markdown: string): Steps<string> {
    return `<article dir="${report.direction}">${yield* articleHtmlInSteps(markdown, { ...options, typesetter })}</article>`;
  }
  switch (block.type) {
    case 'article':
      return yield* rendered(yield* withHighlights(block.markdown, report, markWithColour));
    case 'highlights':
      return yield* rendered(highlightsAsMarkdown(report, markWithColour));
    case 'remark':
      return quiet(block.text);
    case 'subheading':
      return `<h3${marked(block.severity)}>${escapeHtml(block.text)}</h3>`;
    case 'entries':
      return (yield* mapInSteps(block.entries, (entry) => entryHtml(entry, thumbnails))).join('\n');
    case 'pairs':
      return `<table class="pairs">${block.pairs.map(pairHtml).join('\n')}</table>`;
    case 'listing':
      return listingHtml(block.code);
  }
}

export function* reportAsHtml(report: Report, pictures: PrintedPictures): Steps<string> {
  const title = escapeHtml(report.title);
  const sections: string[] = [];
  for (const { heading, blocks } of report.sections) {
    sections.push(`<section>${heading ? `<h2>${heading}</h2>` : ''}`);
    for (const block of blocks) sections.push(yield* blockHtml(block, report, pictures));
    sections.push('</section>');
  }
  // The language picks the right forms of the characters that Chinese and Japanese share.
  return `<!doctype html>
<html lang="${escapeHtml(report.citation.language)}" data-scheme="light">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width">
<title>${title}</title>
<style>${print.style}${HIGHLIGHT_STYLE}</style>
</head>
<body>
<header>
<h1 dir="${report.direction}">${title}</h1>
<p class="quiet">${addressHtml(report.address)}</p>
${quiet(provenanceOf(report))}
</header>
${sections.join('\n')}
</body>
</html>`;
}
