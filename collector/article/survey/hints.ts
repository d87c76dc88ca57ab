// What tags and class names say about a part of the page. Each pattern is tried on one word of a name.

const PATTERNS = {
  article: /^(article|story|entry|hentry|post|blog|news|beitrag|artikel)$/,
  body: /^(articlebody|postbody|postcontent|prose|markdown|richtext|rich|rte|wysiwyg|bodytext|storybody|cooked)$/,
  content: /^(content|body|text|inhalt|description|document)$/,
  main: /^(main|maincontent|primary)$/,
  lead: /^(lead|lede|intro|standfirst|dek|subtitle|subhead|subheadline|summary|abstract|excerpt|chapo)$/,
  navigation: /^(nav|navi|navbar|navigation|subnav|breadcrumbs?|pagination|pager|prev|previous|next|skip)$|menu/,
  header: /^(header|masthead|banner|topbar|hero)$/,
  footer: /footer|^(contentinfo|copyright|colophon|legal|disclaimer)$/,
  sidebar: /sidebar|^(aside|complementary|rail|secondary|side)$/,
  comment: /^comment(?!ar(y|ies))|kommentar|comentario|^(disqus|respond|responses|replies|discussion)$/,
  related: /related|recommend|^(more|similar|popular|trending|teasers?|outbrain|taboola|upsells?|recent|latest|yarpp)$/,
  share: /^shar(e|ing)|social|^(addthis|addtoany|follow|facebook|print|likes?)$/,
  advert: /^(ads?|adv|dfp|promo|promotion|anzeige|werbung|affiliate)$|advert|sponsor|adsby|adslot/,
  signup: /newsletter|subscri|^(signup|cta|paywall|optin|login|register|donate|mailchimp)$/,
  consent: /cookie|consent|^(gdpr|cmp|onetrust|didomi|usercentrics|cmplz)$/,
  overlay: /^(modal|dialog|alertdialog|popup|overlay|drawer|offcanvas|dropdown|tooltip|toast|flyout)$/,
  hidden: /^(hidden|hide|none|invisible|noscript|nocontent|noprint)$/,
  author: /^(authors?|byline|bio|autor|vcard|avatar|profile|postprofile|username|userinfo|signature)$/,
  meta: /^(meta|metadata|date|time|timestamp|published|posted|tags|categories|postmeta|stats)$/,
  caption: /caption|^(credits?|bildunterschrift)$/,
  gallery: /^(gallery|carousel|slider|slides?|slideshow|swiper|slick)$/,
  form: /^(form|fieldset|search|filters?|facets?|sort|cart)$/,
  button: /^(button|btn|buttons|actions?|toolbar|controls?|edit|editsection)$/,
  contents: /^(toc|toctree|tableofcontents|jump)$/,
  card: /^(cards?|tile|item|grid|listing|results?)$/,
  product: /^(products?|pdp|price|specs?|specifications?|attributes)$/,
  review: /^(reviews?|ratings?|testimonials?|yotpo)$/,
  thread: /^(forums?|thread|topic|message|answers?|question|reply|postbit|bbwrapper)$/,
  panel: /^(faqs?|accordion|details|tabpanel|tabs?|collapse|collapsible)$/,
  note: /footnote|endnote|^(callout|admonition|note|warning|tip|caution|references|reflist|bibliography|ftn|fn)$/,
  formula: /^(katex|mathjax|math|equation|mwe)$/,
};

export type Hint = keyof typeof PATTERNS;
export const HINTS = Object.keys(PATTERNS) as Hint[];
const PATTERN_LIST = Object.values(PATTERNS);

/** A set of hints, one bit each. */
export function hintSet(...hints: Hint[]): number {
  return hints.reduce((set, hint) => set | (1 << HINTS.indexOf(hint)), 0);
}

export function hintsOfWord(word: string): number {
  let set = 0;
  for (let bit = 0; bit < PATTERN_LIST.length; bit++) if (PATTERN_LIST[bit]?.test(word)) set |= 1 << bit;
  return set;
}

/** Classes that tell of an element's topic, state or style, and would mislead if read as its purpose. */
const MISLEADING_CLASS =
  /(^|\s)((tag|category|has|no|with|is|not|format|overflow|product_cat|product_tag)-|\S*[:[])\S*/g;

/** The words of a class, id or tag, lower-cased. */
export function nameWords(name: string): string[] {
  const words = name.replace(MISLEADING_CLASS, '').match(/[A-Z]?[a-z]{2,}|[A-Z]{2,}(?![a-z])/g) ?? [];
  return words.map((word) => word.toLowerCase());
}
