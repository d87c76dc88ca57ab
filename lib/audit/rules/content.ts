// How the page describes itself to search engines, social sites and screen readers.
import { shortAddress } from '~/lib/images/traits';
import { collapseSpaces } from '~/lib/text/spaces';
import type { Heading, Markup } from '~/types/audit';
import { inMarkup, missingUnless, PASSED, type Evidence, type Place, type Rule } from '../rule';
import { metaValue, pageProperty } from '../tags';

const HEAD: Place = { section: 'HTML', find: '<head' };

export function outlineOf({ headings }: Markup): Heading[] {
  return headings.filter(({ shown }) => shown !== false);
}

function skippedLevels(markup: Markup): Evidence[] {
  // A heading for screen readers alone fills its level too.
  return markup.headings.flatMap(({ level, text, shown }, index, all) => {
    const above = all[index - 1]?.level ?? level;
    if (shown === false || level <= above + 1) return [];
    return {
      value: text || '(blank)',
      detail: `H${level} after H${above}`,
      place: { section: 'HTML', find: `<h${level}` },
    };
  });
}

export const CONTENT_RULES: Rule[] = [
  {
    rule: 'structured-data-invalid',
    severity: 'error',
    subject: 'Structured data',
    title: 'Invalid structured data',
    message: 'Search engines skip a JSON-LD block that is not JSON: correct its syntax.',
    place: { section: 'HTML', find: 'application/ld+json' },
    check: (page) =>
      inMarkup(page, ({ invalidJsonLd }) =>
        invalidJsonLd.map(({ start, error }) => ({ value: collapseSpaces(start), detail: error })),
      ),
  },
  {
    rule: 'title-missing',
    severity: 'warning',
    subject: 'Title',
    title: 'No title',
    message: 'Tabs and search results have no name for the page: add a title element.',
    place: HEAD,
    check: (page) => missingUnless(pageProperty(page, 'title')),
  },
  {
    rule: 'description-missing',
    severity: 'warning',
    subject: 'Description',
    title: 'No description',
    message: 'Search results will show whatever text they pick: add a meta description of a sentence or two.',
    place: HEAD,
    check: (page) => missingUnless(metaValue(page, 'description')),
  },
  {
    rule: 'lang-missing',
    severity: 'warning',
    subject: 'Language',
    title: 'No language',
    message: 'Screen readers must guess how to pronounce the page: add a lang attribute to the html element.',
    place: { section: 'HTML', find: '<html' },
    check: (page) => missingUnless(pageProperty(page, 'language')),
  },
  {
    rule: 'viewport-missing',
    severity: 'warning',
    subject: 'Viewport',
    title: 'No viewport',
    message: 'Phones will show the page shrunk: add a viewport meta tag with width=device-width.',
    place: HEAD,
    check: (page) => missingUnless(metaValue(page, 'viewport')),
  },
  {
    rule: 'h1-missing',
    severity: 'warning',
    subject: 'Main heading',
    title: 'No main heading',
    message: 'Nothing marks what the page is about: put its headline in an H1.',
    place: { section: 'HTML', find: '<body' },
    check: (page) =>
      inMarkup(page, ({ headings }) => missingUnless(headings.some(({ level, text }) => level === 1 && text))),
  },
  {
    rule: 'h1-multiple',
    severity: 'note',
    subject: 'One main heading',
    title: 'Several main headings',
    message: 'More than one H1 is shown: keep one for the headline, and make the others H2.',
    place: { section: 'HTML', find: '<h1' },
    check: (page) =>
      inMarkup(page, (markup) => {
        const main = outlineOf(markup).filter(({ level, text }) => level === 1 && text);
        if (main.length < 2) return PASSED;
        if (main[0]?.shown === null) return { unknown: 'The stored HTML does not say which H1s were shown.' };
        return main.map(({ text }) => ({ value: text }));
      }),
  },
  {
    rule: 'heading-skipped',
    severity: 'note',
    subject: 'Heading levels',
    title: 'Skipped heading levels',
    message: 'People who move by headings may think that they missed a part: go down one level at a time.',
    check: (page) => inMarkup(page, skippedLevels),
  },
  {
    rule: 'og-incomplete',
    severity: 'warning',
    subject: 'Open Graph',
    title: 'Incomplete social card',
    message: 'A shared link will look bare: add these Open Graph tags.',
    place: { section: 'Metadata', find: '' },
    check: (page) => ['og:title', 'og:image'].filter((name) => !metaValue(page, name)).map((value) => ({ value })),
  },
  {
    rule: 'alt-missing',
    severity: 'warning',
    subject: 'Alt text',
    title: 'Images without alt text',
    message: 'Screen readers can’t describe these images: add alt text, or an empty alt for decoration.',
    place: { section: 'Images', view: { missingAlt: true } },
    check: ({ images }) =>
      images
        .filter(({ altMissing }) => altMissing)
        .map(({ id, src }) => ({ value: shortAddress(src), place: { image: id } })),
  },
  {
    rule: 'link-nameless',
    severity: 'warning',
    subject: 'Link names',
    title: 'Links without a name',
    message: 'Screen readers can’t say where these links lead: give each some text or an aria-label.',
    place: { section: 'Links', view: { nameless: true } },
    check: ({ links }) =>
      links.filter(({ nameMissing }) => nameMissing).map(({ href }) => ({ value: shortAddress(href) })),
  },
];
