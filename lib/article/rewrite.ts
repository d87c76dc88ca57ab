// Changes to an article's Markdown that leave everything else in it as it is written.
import { atOnce, type Steps } from '~/lib/async/steps';
import { replaceSpans, type Replacement } from '~/lib/text/spans';
import { descendants, parseMarkdownInSteps, type Token } from './tokens';

function* collect<Item>(markdown: string, itemOf: (token: Token) => Item | false | '' | undefined): Steps<Item[]> {
  return descendants(yield* parseMarkdownInSteps(markdown)).flatMap((token) => itemOf(token) || []);
}

/** Gives each picture, or each link, the address that `addressFor` returns, if any. It must need no escaping. */
export function* readdress(
  markdown: string,
  type: 'image' | 'link',
  addressFor: (address: string) => string | undefined,
): Steps<string> {
  const replacements = yield* collect<Replacement>(markdown, (token) => {
    if (token.type !== type) return false;
    const text = addressFor(token.href);
    return text && { ...token.destination, text };
  });
  return replaceSpans(markdown, replacements);
}

/** The address of each picture that an article shows, in order. */
export function picturesIn(markdown: string): Steps<string[]> {
  return collect(markdown, (token) => token.type === 'image' && token.href);
}

/** The captions that stand as the titles of an article's pictures, which its plain text leaves out. */
export function* captionsIn(markdown: string): Steps<string[]> {
  // Most articles have none, and need no parsing.
  return markdown.includes('")') ? yield* collect(markdown, (token) => token.type === 'image' && token.title) : [];
}

/** Renames the marks and definitions of footnotes. */
export function relabelNotes(markdown: string, labelFor: (label: string) => string | undefined): string {
  const replacements = collect<Replacement>(markdown, (token) => {
    if (!('label' in token)) return false;
    const from = token.from + '[^'.length;
    return { from, to: from + token.label.length, text: labelFor(token.label) ?? token.label };
  });
  return replaceSpans(markdown, atOnce(replacements));
}

/** The label of each footnote mark and definition, in order. */
export function noteLabelsIn(markdown: string): string[] {
  return atOnce(collect(markdown, (token) => 'label' in token && token.label));
}

/** Makes each heading one level lower, for an article that stands under a heading of its own. */
export function* demoteHeadings(markdown: string): Steps<string> {
  const replacements = yield* collect<Replacement>(
    markdown,
    (token) => token.type === 'heading' && token.level < 6 && { from: token.from, to: token.from, text: '#' },
  );
  return replaceSpans(markdown, replacements);
}
