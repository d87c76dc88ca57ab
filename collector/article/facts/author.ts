import { collapseSpaces } from '~/lib/text/spaces';
import type { MetaTags } from '../outline/head';
import type { BylineLine } from './byline';

const META_KEYS = ['author', 'article:author', 'parsely-author', 'dc.creator', 'dcterms.creator', 'byl'];
const MARKED = `[rel~="author"], [itemprop~="author"], [itemprop~="author"] [itemprop="name"], [class*="author" i],
  [class*="autor" i], [class*="byline" i], [class*="auteur" i], [class~="writer"], a[href*="/author"], a[href*="/autor"], .fn, .username`;
const BY =
  '(?:(?:written|authored|posted|published|started|words|story|geschrieben|verfasst|erstellt|écrit|publié|escrito|publicado|scritto|geschreven|skrevet|ditulis) )?(?:by|von|par|por|door|av|af|di|oleh|بقلم|מאת)';
const HAN_LABEL = '作者|著者|撰文|執筆者?|[记記]者';
const LABEL = `(?:${BY}(?:: ?| )|(?:authors?|contributors?|autor(?:/?-?in|en|a|e)?|auteure?|autor(?:ka|zy)|te(?:x|ks)to?|yazar|szerző|penulis|tác giả|автор|текст|الكاتب|${HAN_LABEL}|文) ?[:：/] ?)`;
const LEADING_LABEL = new RegExp(`^(?:${LABEL}|author )`, 'i');
const LABELLED = new RegExp(`(?:^|[|·•⋅,–—/-] ?|\\d | (?=${HAN_LABEL}))${LABEL}(.+)`, 'i');
/** Apart, since so wide a range is slow to compile where case is ignored. */
const BEFORE_KOREAN_LABEL = /(?:^| )([가-힣]{2,4}) 기자/;
/** What follows a name in a byline: its date, the author's post, a count of comments. */
const TAIL =
  /\s*(?:[|·•⋅»(/@]|\s[–—-]\s|\s(?:on|am|in|at|for|für|updated|publi(?:shed|cerad|sert|cado)|posted|last|reviewed|quelle|veröffentlicht|aktualisiert)\b|\s(?:[一-鿿]+[:：]|기자)|,?\s(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? |le )?[\d٠-٩۰-۹]).*$/i;
const NOT_A_NAME =
  /^(admin(istrator)?|authors?|autor(in)?|by|von|unknown|anonymous|null|undefined|user|editor|share|follow|posted|stand|veröffentlicht)$| from$|www\.|[{}<>]|^\W*\d+\W*$|\b(about|posts|more (from|by)|read more|view|follow|written|updated|published|über|(photos?|images?) by)\b/i;
const PARTICLE = /^(and|und|et|en|[ey]|d[aeiou]s?|de[lnr]|della|l[ae]|v[ao]n|te[nr]|zu|bin|[ae]l)$/;
const MOST_WORDS = 6;
const LONGEST_TEXT = 400;

function cleanName(text: string): string {
  if (!text || /^\s*https?:/.test(text)) return '';
  const name = collapseSpaces(text.slice(0, LONGEST_TEXT))
    .replace(LEADING_LABEL, '')
    .replace(/[\s,;:]+$/, '');
  const isShort = name.split(/,| and | und | et | & /).every((one) => one.trim().split(' ').length <= MOST_WORDS);
  return name.length > 1 && isShort && !NOT_A_NAME.test(name) ? name : '';
}

/** A name as a byline shows it, which runs on into other things. */
function shownName(text: string): string {
  return text && cleanName(collapseSpaces(text.slice(0, LONGEST_TEXT)).replace(LEADING_LABEL, '').replace(TAIL, ''));
}

function joinNames(names: string[]): string {
  return [...new Set(names.map(cleanName).filter(Boolean))].join(', ');
}

function markedAuthor({ find }: BylineLine): string {
  const marked = find(MARKED);
  const innermost = marked.filter((one) => !marked.some((other) => other !== one && one.contains(other)));
  return joinNames(
    innermost
      .filter((one) => !/date|time|role|job|title|position|bio|desc|label/i.test(one.getAttribute('class') ?? ''))
      .map((one) => shownName(one.textContent ?? '')),
  );
}

function labelledAuthor({ passage, leads }: BylineLine): string {
  const [, labelled = ''] = LABELLED.exec(passage.block.text) ?? BEFORE_KOREAN_LABEL.exec(passage.block.text) ?? [];
  const name = shownName(labelled);
  // "By summer the crews had left" is a sentence.
  const isProper = name.split(' ').every((word) => word[0] === word[0]?.toUpperCase() || PARTICLE.test(word));
  const isHandle =
    !name.includes(' ') && passage.block.text.endsWith(name) && leads && !passage.block.innerName.includes(' code ');
  return isProper || isHandle ? name : '';
}

/** A line that is only a name, under a label or in a box about the author. */
function boxedAuthor({ passage: { region, block }, label, leads }: BylineLine): string {
  const isBoxed = [region, region.wider].some((box) => box && box.blocks <= 6 && /author|autor|byline/i.test(box.name));
  const isLabelled = !!label && !`${label.replace(/[:：]$/, '')}:`.replace(LEADING_LABEL, '');
  const isName = /^\p{Lu}\S*( \p{Lu}\S*){1,3}$/u;
  return (isBoxed || isLabelled || (leads && region.tag === 'address')) &&
    block.text.length < 40 &&
    isName.test(block.text)
    ? shownName(block.text)
    : '';
}

/** A work may have one tag for each author. */
function taggedNames(tags: MetaTags, key: string): string[] {
  const all = tags.has(key) ? document.querySelectorAll(`meta[name="${key}" i], meta[property="${key}" i]`) : [];
  return Array.from(all, (tag) => tag.getAttribute('content') ?? '');
}

/** The author as the page states it: in structured data, in the byline, or in a meta tag. */
export function findAuthor(
  stated: string[],
  tags: MetaTags,
  isSiteName: (name: string) => boolean,
  lines: () => BylineLine[],
): string | null {
  function fromByline(leading: boolean): string {
    for (const line of lines()) {
      const name = line.leads === leading && (markedAuthor(line) || labelledAuthor(line) || boxedAuthor(line));
      if (name) return name;
    }
    return '';
  }
  // Citations often put the family name first.
  const cited = taggedNames(tags, 'citation_author').map((name) => name.split(', ').reverse().join(' '));
  const named = joinNames(cited.length ? cited : stated);
  if (named && !isSiteName(named)) return named;
  const tagged = META_KEYS.map((key) => joinNames(taggedNames(tags, key).filter((name) => !isSiteName(name)))).find(
    Boolean,
  );
  // Many sites name themselves in their metadata, and the writer only in the byline.
  return fromByline(true) || tagged || fromByline(false) || named || null;
}
