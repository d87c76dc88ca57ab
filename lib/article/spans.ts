// A paragraph as a flat run of styled pieces. Nothing in one is markup any more.
import { formulaText } from '~/lib/text/formula-text';
import { inlineTokens, type SyntaxToken } from './syntax';

export interface SpanStyle {
  strong?: boolean;
  em?: boolean;
  del?: boolean;
  code?: boolean;
  script?: 'sup' | 'sub';
  /** Only ever an address that may be opened. */
  href?: string;
}

export interface Span extends SpanStyle {
  /** For a picture, its alt text. */
  text: string;
  /** The address of the picture that this span is. */
  picture?: string;
  /** A picture's title. */
  caption?: string;
  /** The label of the footnote that this span marks. */
  note?: string;
}

/** Running text, which is only parsed once it is looked at. */
export interface Inline {
  source: string;
  spans(): Span[];
}

const OPENABLE = /^(https?|mailto|tel):/i;
const TAG = /^<(\/?)(strong|em|sup|sub|br) ?\/?>$/;

/** marked decodes numeric references itself, and leaves this one. The article's Markdown has no others. */
function withAmpersands(text: string): string {
  return text.replaceAll('&amp;', '&');
}

/** A footnote's mark as its page showed it. In Markdown a sign is labelled `note`, and a repeated label has a suffix. */
export function noteMarker(label: string): string {
  return `[${label.replace(/_\d+$/, '').replace(/^note$/, '*')}]`;
}

/** The spans of one token. An inline tag gives none, and changes `style` for the tokens after it. */
function spansOfToken(token: SyntaxToken, style: SpanStyle): Span[] {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return spansOf(token.tokens as SyntaxToken[], { ...style, [token.type]: true });
    case 'link': {
      const href = OPENABLE.test(token.href) ? withAmpersands(token.href) : undefined;
      return spansOf(token.tokens as SyntaxToken[], { ...style, href });
    }
    case 'image': {
      const text = textOf(spansOf(token.tokens as SyntaxToken[], {}));
      const caption = token.title ? withAmpersands(token.title) : undefined;
      return [{ ...style, text, picture: withAmpersands(token.href), caption }];
    }
    case 'codespan':
      return [{ ...style, code: true, text: token.text }];
    case 'formula':
      return [{ ...style, em: true, text: formulaText(token.tex) }];
    case 'mark':
      return [{ text: noteMarker(token.label), note: token.label }];
    case 'br':
      return [{ ...style, text: '\n' }];
    case 'escape':
      return [{ ...style, text: token.text }];
    case 'html': {
      const [, closes, tag] = TAG.exec(token.raw) ?? [];
      if (tag === 'sup' || tag === 'sub') style.script = closes ? undefined : tag;
      else if (tag === 'strong' || tag === 'em') style[tag] = closes ? undefined : true;
      else return [{ ...style, text: tag ? '\n' : token.raw }];
      return [];
    }
    case 'text':
      return [{ ...style, text: withAmpersands(token.text).replaceAll('\n', ' ') }];
    default:
      return [];
  }
}

function continues(span: Span, last: Span): boolean {
  if (span.picture || span.note || last.picture || last.note) return false;
  const flags = ['strong', 'em', 'del', 'code'] as const;
  return span.href === last.href && span.script === last.script && flags.every((flag) => !span[flag] === !last[flag]);
}

/** The spans, with neighbours of one style made one. */
export function joined(spans: Span[]): Span[] {
  const result: Span[] = [];
  for (const span of spans) {
    const last = result.at(-1);
    if (last && continues(span, last)) last.text += span.text;
    else result.push({ ...span });
  }
  return result;
}

function spansOf(tokens: SyntaxToken[], outer: SpanStyle): Span[] {
  const style = { ...outer };
  return joined(tokens.flatMap((token) => spansOfToken(token, style)));
}

export function textOf(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}

export function markdownInline(source: string): Inline {
  let spans: Span[] | undefined;
  return { source, spans: () => (spans ??= spansOf(inlineTokens(source), {})) };
}

export function inlineOf(spans: Span[]): Inline {
  return { source: textOf(spans), spans: () => spans };
}
