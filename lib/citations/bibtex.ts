import { foldText } from '~/lib/text/fold';
import { familyNameFirst, type Citation } from './citation';

/** BibTeX counts braces even after a backslash, so they go by name too. */
const SIGN_NAMES: Record<string, string> = {
  '\\': 'backslash',
  '{': 'braceleft',
  '}': 'braceright',
  '~': 'asciitilde',
  '^': 'asciicircum',
  '<': 'less',
  '>': 'greater',
};

function escapeTex(text: string): string {
  return text.replace(/[\\{}~^<>#$%&_]/g, (sign) => (SIGN_NAMES[sign] ? `\\text${SIGN_NAMES[sign]}{}` : `\\${sign}`));
}

/** An address or DOI is read as it stands. */
function verbatim(text: string): string {
  return text.replace(/[\\{}]/g, encodeURIComponent);
}

const firstWord = (text: string, letters: RegExp): string => letters.exec(foldText(text))?.[0] ?? '';

export function citationAsBibtex(citation: Citation): string {
  const { title, authors, date, site, journal, volume, issue, pages, publisher } = citation;
  const names = authors.map((name) => familyNameFirst(name, citation) ?? `{${escapeTex(name)}}`);
  const year = date.slice(0, 4);
  const fields = {
    // The second pair of braces keeps its capitals.
    title: `{${escapeTex(title)}}`,
    author: names.join(' and '),
    year,
    date,
    [journal ? 'journal' : 'howpublished']: escapeTex(journal || site),
    volume: escapeTex(volume),
    number: escapeTex(issue),
    pages: pages.map(escapeTex).join('--'),
    publisher: escapeTex(publisher),
    doi: verbatim(citation.doi),
    url: verbatim(citation.address),
    urldate: citation.accessed,
  };
  const key = firstWord(names[0] ?? site, /[a-z]+/) + year + firstWord(title, /[a-z]{4,}/) || 'page';
  const lines = Object.entries(fields).flatMap(([name, value]) => (value ? `  ${name} = {${value}},\n` : []));
  return `@${journal ? 'article' : 'misc'}{${key},\n${lines.join('')}}\n`;
}
