// Tells addresses from the words around them. Whether one can be used is for `validateAddress` to say.
import tlds from 'tlds';
import { leadingAddress } from './find-edges';
import { validateAddress } from './validate';

export const HAS_WORDS = /[\p{L}\p{N}]/u;

/** Top-level domains that more often end a file's name, as in "README.md". */
const FILE_ENDINGS = new Set(['java', 'md', 'mov', 'ps', 'py', 'sh', 'zip']);
const KNOWN_ENDINGS = new Set(tlds);
const BARE_NAME = /^(?!www\.)[^/:?#]*\.(\d?[a-z][a-z\d]*)$/i;

const BULLET = /[\s\p{Cf}\p{So}\p{Co}\ufe0f+>#•‣⁃◦·→–—-]|\*(?=\s)|\[[ xX]?\]/u;
/** Without a space after it, "9.example.org" is a host and not the ninth of a list. */
const NUMBERING = /[([]?\d{1,4}[)\]、]|\(?(?:\d{1,4}|[a-zA-Z]|[ivx]{2,4})[.):]?(?=\s)|\d{1,4}\.(?=https?:|www\.)/;
const LIST_MARKERS = new RegExp(`^(?:${BULLET.source}|${NUMBERING.source}){1,40}`, 'u');

const LINKED_PICTURE = /\[!\[[^[\]]*\]\([^()]*\)\]/g;
const MARKDOWN_LINK = /\[[^[\]]*\]\( ?(<[^<>]*>|(?:\\.|[^\s()\\]|\([^\s()]*\))+)(?: ["'][^"'()]*["'])? ?\)/g;
const HTML_LINK = /<a\s[^<>]*>(?:[^<]*<\/a>)?/gi;
const HREF = /\shref=(["'])(.*?)\1/i;
const XML_TEXT = />(https?:\/\/[^\s<>]+)(?=<\/)/gi;
/** In `https://example.org/annual report.html`, the word after the space is the rest of a file's name. */
const PATH_WITH_SPACES = /^https?:\/\/[^\s/]+\/[^\t:]*\.(?:html?|php|aspx?)$/i;

/** After one of these a scheme is part of the address, as in an archive's `/web/2020/https://…`. */
const NESTS_AN_ADDRESS = '/=?#:';
const SEPARATOR = /[,;|，、：]/;
const OPENING_PUNCTUATION = /^[<"'“‘„«`([{（「*]*/;

/** How surely a word is an address: "notes.txt", "Amazon.com", "example.org/a", "https://example.org". */
const CERTAINTY = { none: 0, hostOnly: 1, likely: 2, hasScheme: 3 };

interface Candidate {
  text: string;
  certainty: number;
}

/** Leaves only the target of each link, since its text may look like another address. */
function withoutMarkup(line: string): string {
  const enclosed = (target: string): string => ` <${target.trim().replaceAll('&amp;', '&').replaceAll(' ', '%20')}> `;
  return line
    .replace(LINKED_PICTURE, '[]')
    .replace(MARKDOWN_LINK, (_, target: string) => enclosed(target.replace(/^<|>$|\\(?=\W)/g, '')))
    .replace(HTML_LINK, (link) => enclosed(HREF.exec(link)?.[2] ?? ''))
    .replace(XML_TEXT, (_, target: string) => `>${enclosed(target)}`);
}

/** "report.pdf" or "README.md": no scheme, port, path or `www.` shows it to be a host. */
export function isFileName(word: string): boolean {
  const ending = BARE_NAME.exec(word)?.[1]?.toLowerCase();
  return ending !== undefined && (FILE_ENDINGS.has(ending) || !KNOWN_ENDINGS.has(ending));
}

function certaintyOf(word: string): number {
  const [, host = '', rest] = /^([^/:?#]*)(.?)/.exec(word) ?? [];
  const isNamed = host.includes('.') && KNOWN_ENDINGS.has(host.slice(host.lastIndexOf('.') + 1));
  const isLocal = Boolean(rest) && /^(localhost|(\d+\.){3}\d+)$/.test(host);
  const hasWww = /^www\./i.test(host);
  if (!(isNamed || isLocal || hasWww) || isFileName(word) || !validateAddress(word).url) return CERTAINTY.none;
  return rest || hasWww ? CERTAINTY.likely : CERTAINTY.hostOnly;
}

function withoutScheme(piece: string, separator: string, isAlone: boolean): Candidate {
  const opening = OPENING_PUNCTUATION.exec(piece)?.[0] ?? '';
  const before = opening.slice(-1) || separator;
  const text = leadingAddress(piece.slice(opening.length), before, isAlone && !before);
  return { text, certainty: certaintyOf(text) };
}

/** Separators part hosts, as in `a.org,b.org`. After a `/` they may belong to the path, unless each part is an address. */
function allWithoutScheme(word: string, isAlone: boolean): Candidate[] {
  const pieces = word.split(SEPARATOR).filter((piece) => HAS_WORDS.test(piece));
  const parted = pieces.map((piece) => withoutScheme(piece, '', isAlone));
  if (!word.includes('/') || (!word.includes('?') && parted.every(({ certainty }) => certainty))) return parted;
  const host = word.slice(0, word.indexOf('/')).split(SEPARATOR).pop() ?? '';
  const start = word.indexOf('/') - host.length;
  return [withoutScheme(word.slice(start), word.charAt(start - 1), isAlone)];
}

function candidatesInWord(word: string, isAlone: boolean): Candidate[] {
  const starts = Array.from(word.matchAll(/https?:\/\//gi), ({ index }) => index).filter(
    (start, order) => order === 0 || !NESTS_AN_ADDRESS.includes(word.charAt(start - 1)),
  );
  if (!starts.length) return allWithoutScheme(word, isAlone);
  return starts.map((start, order) => ({
    text: leadingAddress(word.slice(start, starts[order + 1]), word.charAt(start - 1), isAlone && start === 0),
    certainty: CERTAINTY.hasScheme,
  }));
}

/** What looks like an address in one line, in order. */
export function candidatesIn(rawLine: string): string[] {
  const line = withoutMarkup(rawLine).trim().replace(LIST_MARKERS, '');
  if (PATH_WITH_SPACES.test(line)) return [line];
  const words = line.split(/\s+/).filter((word) => HAS_WORDS.test(word));
  const candidates = words.flatMap((word) => candidatesInWord(word, words.length === 1));

  const certainties = new Set(candidates.map(({ certainty }) => certainty));
  // Beside other words only the surest count, since a title may be "Amazon.com: Books".
  const isProse = candidates.length > 1 && certainties.has(CERTAINTY.none);
  const needed = isProse ? Math.max(CERTAINTY.hostOnly, ...certainties) : CERTAINTY.none;
  return candidates.filter(({ certainty }) => certainty >= needed).map(({ text }) => text);
}
