// What tags and class names say about a part of the page.
import { indexWords } from './text';

/** The words that give each hint, by the hint's group. A word with a star also counts inside a longer word. */
const GROUPS = {
  // Names of the article and its parts.
  content: {
    article: 'article story entry hentry post blog news beitrag artikel',
    body: 'articlebody postbody postcontent prose markdown richtext rich rte wysiwyg bodytext storybody cooked',
    content: 'content body text inhalt description document',
    main: 'main maincontent primary',
    lead: 'lead lede intro standfirst dek subtitle subhead subheadline summary abstract excerpt chapo',
    caption: 'credit credits bildunterschrift *caption',
    panel: 'faq faqs accordion details tabpanel tab tabs collapse collapsible',
    note: 'callout admonition note warning tip caution references reflist bibliography ftn fn *footnote *endnote',
    formula: 'katex mathjax math equation mwe',
    recipe: 'ingredient ingredients instructions nutrition zutaten *recipe',
  },
  // Content on some pages and boilerplate on others.
  ambiguous: {
    header: 'header masthead banner topbar hero',
    meta: 'meta metadata date time timestamp published posted tags categories postmeta stats',
    gallery: 'gallery carousel slider slide slides slideshow swiper slick',
    card: 'card cards tile item grid listing result results',
    product: 'product products pdp price spec specs specification specifications attributes',
    thread: 'forum forums thread topic message answer answers question reply postbit bbwrapper',
    contact: 'contact kontakt address boilerplate about',
  },
  // Boilerplate: what a site has on every page.
  frame: {
    navigation:
      'nav navi navbar navigation subnav breadcrumb breadcrumbs pagination pager prev previous next skip *menu',
    footer: 'contentinfo copyright colophon fuss fusszeile pied rodape stopka *footer',
    consent: 'gdpr cmp onetrust didomi usercentrics cmplz *cookie *consent',
    overlay: 'modal dialog alertdialog popup overlay drawer offcanvas dropdown tooltip toast flyout',
  },
  // Boilerplate: other texts beside the article.
  secondary: {
    sidebar: 'aside complementary rail secondary side seitenleiste lateral laterale *sidebar',
    comment: 'disqus respond responses replies discussion reacties komentarze *comment *kommentar *comentario',
    related: `more similar popular trending teaser teasers outbrain taboola upsell upsells crosssell selling recent latest yarpp
    *related *recommend`,
    review: 'review reviews rating ratings testimonial testimonials yotpo',
  },
  // Boilerplate: small things that may stand inside the article.
  widget: {
    share: 'addthis addtoany follow facebook print like likes *share *sharing *social',
    advert: 'ad ads adv dfp promo promotion anzeige werbung affiliate *advert *sponsor *adsby *adslot',
    signup: 'signup cta paywall optin login register donate mailchimp *newsletter *subscri',
    hidden: 'hidden hide none invisible noscript nocontent noprint',
    author: 'author authors byline bio autor vcard avatar profile postprofile username userinfo signature',
    form: 'form fieldset search filter filters facet facets sort cart',
    button: 'button btn buttons action actions toolbar control controls edit editsection',
    contents: 'toc toctree tableofcontents jump',
    disclaimer: 'legal disclosure fineprint haftungsausschluss *disclaimer',
  },
};

type Group = keyof typeof GROUPS;
export type Hint = { [Name in Group]: keyof (typeof GROUPS)[Name] }[Group];

const WORDS: Record<Hint, string> = Object.assign({}, ...Object.values(GROUPS));
export const HINTS = Object.keys(WORDS) as Hint[];
const HINT_OF = indexWords(WORDS);
const INNER_WORDS = new RegExp(
  [...HINT_OF.keys()]
    .filter((word) => word[0] === '*')
    .join('|')
    .replaceAll('*', ''),
  'g',
);

/** A set of hints, one bit each. */
export function hintSet(...hints: Hint[]): bigint {
  return hints.reduce((set, hint) => set | (1n << BigInt(HINTS.indexOf(hint))), 0n);
}

const groupSet = (group: Group): bigint => hintSet(...(Object.keys(GROUPS[group]) as Hint[]));

export const SITE_FRAME = groupSet('frame');
export const OUTSIDE_ARTICLE = SITE_FRAME | groupSet('secondary');
export const BOILERPLATE = OUTSIDE_ARTICLE | groupSet('widget');

export function hintsOfWord(word: string): Hint[] {
  // A commentary is an opinion piece.
  if (/^commentar(y|ies)$/.test(word)) return [];
  const keys = word.match(INNER_WORDS)?.map((part) => `*${part}`) ?? [word];
  return keys.flatMap((key) => HINT_OF.get(key) ?? []);
}

/** Classes that tell of an element's topic, state or style, and would mislead if read as its purpose. */
const MISLEADING_CLASS =
  /(^|\s)((tag|category|has|no|with|is|not|format|overflow|product_cat|product_tag)-|[^\s:[]*[:[])\S*/g;

/** A generated id, such as `58ad1d2`, spells words by accident. */
const HASH = /\b(?:\d[a-z\d]{4,}|(?=[a-f]*\d)[a-f\d]{6,}|css-\w+)\b/g;

/** The words of a class, id or tag, lower-cased. */
export function nameWords(name: string): string[] {
  const words =
    name
      .replace(MISLEADING_CLASS, '')
      .replace(HASH, '')
      .match(/[A-Z]?[a-z]{2,}|[A-Z]{2,}(?![a-z])/g) ?? [];
  return words.map((word) => word.toLowerCase());
}
