// Whether search engines will list the page, and under which address.
import languages from 'language-subtag-registry/data/json/language.json';
import regions from 'language-subtag-registry/data/json/region.json';
import scripts from 'language-subtag-registry/data/json/script.json';
import { withoutFragment } from '~/lib/address/parse-url';
import { pageKey } from '~/lib/address/same-page';
import { isSuccess } from '~/lib/http/request';
import type { Extraction } from '~/types/extraction';
import { inHeaders, inMarkup, NOT_RECORDED, PASSED, type Evidence, type Outcome, type Place, type Rule } from '../rule';
import { attributePlace, metaValues, relationsOf } from '../tags';

const VALUED_DIRECTIVE = /\b(max-[a-z-]+|unavailable_after)\s*:\s*[^,\s]*/g;
const LANGUAGE_TAG =
  /^([a-z]{2,3})(?:-[a-z]{3}){0,3}(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?(?:-(?:[a-z\d]{5,8}|\d[a-z\d]{3}))*(?:-[a-z]-.+)?$/;
const LINK_HEADER: Place = { section: 'Headers', find: 'link' };

/** A crawler's name and a colon confine the directives after them to that crawler. */
function forbidsIndexing(directives: string): boolean {
  let crawler = 'googlebot';
  const words = directives.toLowerCase().replace(VALUED_DIRECTIVE, '');
  for (const [, word = '', colon] of words.matchAll(/(?:^|[\s,;]|(?<=:))([a-z*][\w-]*)(\s*:)?/g)) {
    if (colon) crawler = word;
    else if (/^(noindex|none)$/.test(word) && /^(googlebot|robots|\*)$/.test(crawler)) return true;
  }
  return false;
}

function checkIndexing(page: Extraction): Outcome {
  const tags = ['robots', 'googlebot'].flatMap((name) =>
    metaValues(page, name)
      .filter(forbidsIndexing)
      .map((value) => ({ value: `${name}: ${value}`, detail: 'Meta tag', place: attributePlace('content', value) })),
  );
  const headers = inHeaders(page, (all) =>
    all
      .filter(({ name, value }) => name === 'x-robots-tag' && forbidsIndexing(value))
      .map(({ name, value }) => ({
        value: `${name}: ${value}`,
        detail: 'Header',
        place: { section: 'Headers', find: name },
      })),
  );
  if (Array.isArray(headers)) return [...tags, ...headers];
  return tags.length ? tags : headers;
}

function canonicalsOf(page: Extraction): Evidence[] {
  const canonicals = new Map<string, Evidence>();
  for (const { url, inHeader } of relationsOf(page, 'canonical')) {
    const value = url && withoutFragment(url);
    const place = inHeader ? LINK_HEADER : attributePlace('rel', 'canonical');
    if (value) canonicals.set(value, { value, detail: inHeader ? 'Link header' : 'Link tag', place });
  }
  return [...canonicals.values()];
}

/** Without the headers, the tags alone can fail but not pass. */
function inTagsAndHeader(page: Extraction, evidence: Evidence[]): Outcome {
  return evidence.length ? evidence : inMarkup(page, () => inHeaders(page, () => PASSED));
}

function isKnownLanguage(code: string): boolean {
  const [, language = '', script, region] = LANGUAGE_TAG.exec(code.toLowerCase()) ?? [];
  return language in languages && (!script || script in scripts) && (!region || region in regions);
}

function invalidAlternates(page: Extraction): Evidence[] {
  return relationsOf(page, 'alternate').flatMap(({ hreflang, href, inHeader }) => {
    if (hreflang === null) return [];
    const faults = [
      ...(/^x-default$/i.test(hreflang) || isKnownLanguage(hreflang) ? [] : ['Unknown code']),
      ...(/^[a-z][\w+.-]*:\/\//i.test(href) ? [] : ['The address is not absolute']),
    ];
    const place = inHeader ? LINK_HEADER : attributePlace('hreflang', hreflang);
    return faults.length ? { value: `${hreflang}: ${href}`, detail: faults.join(' · '), place } : [];
  });
}

/** Each redirect, and then the page. */
export function redirectChain({ redirects, finalUrl, statusCode }: Extraction): Evidence[] {
  return [...redirects, { url: finalUrl, status: statusCode }].map(({ url, status }) => ({
    value: url,
    detail: status ? `Status ${status}` : 'Refresh, script or unseen status',
  }));
}

function checkRedirects(page: Extraction): Outcome {
  if (page.redirects.length > 1) return redirectChain(page).slice(0, -1);
  return page.requests ? PASSED : NOT_RECORDED;
}

export const INDEXING_RULES: Rule[] = [
  {
    rule: 'status',
    severity: 'error',
    subject: 'Status',
    title: 'Error status',
    message: 'The server did not answer with success: restore the page, or redirect its address.',
    place: { section: 'Headers', find: '' },
    check: ({ statusCode }) => (isSuccess(statusCode) ? PASSED : [{ value: String(statusCode) }]),
  },
  {
    rule: 'noindex',
    severity: 'error',
    subject: 'Indexing',
    title: 'Hidden from search engines',
    message: 'The page tells search engines not to list it: remove the directive if people should find it.',
    check: checkIndexing,
  },
  {
    rule: 'canonical-conflict',
    severity: 'warning',
    subject: 'One canonical address',
    title: 'Conflicting canonical addresses',
    message: 'Search engines may ignore canonical addresses that differ: name only one.',
    check(page: Extraction): Outcome {
      const canonicals = canonicalsOf(page);
      return inTagsAndHeader(page, canonicals.length > 1 ? canonicals : []);
    },
  },
  {
    rule: 'canonical-elsewhere',
    severity: 'note',
    subject: 'Canonical page',
    title: 'Another page is canonical',
    message: 'Search engines will list another address for this page: correct it unless this page is a copy.',
    check(page: Extraction): Outcome {
      const canonicals = canonicalsOf(page);
      const namesItself = canonicals.some(({ value }) => pageKey(value) === pageKey(page.finalUrl));
      return inTagsAndHeader(page, namesItself ? [] : canonicals);
    },
  },
  {
    rule: 'hreflang-invalid',
    severity: 'warning',
    subject: 'Language alternates',
    title: 'Invalid hreflang',
    message: 'Search engines ignore these alternates: give each a known code, such as en-GB, and an absolute address.',
    check: (page) => inTagsAndHeader(page, invalidAlternates(page)),
  },
  {
    rule: 'redirect-chain',
    severity: 'warning',
    subject: 'Redirects',
    title: 'Chain of redirects',
    message: 'Each redirect delays the page: send the first address straight to the last.',
    check: checkRedirects,
  },
];
