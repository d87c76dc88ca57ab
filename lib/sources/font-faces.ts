import type { CssNode } from 'css-tree';
import parse from 'css-tree/parser';
import { parseWebUrl } from '~/lib/address/parse-url';
import { atOnce, type Steps } from '~/lib/async/steps';
import type { FontFace } from '~/types/details';
import type { CollectedPage, StyleText } from '~/types/messages';
import { fontRulesIn } from './font-rules';
import { faceName, withUse } from './font-use';

const WEIGHT_NUMBERS: Record<string, string> = { normal: '400', bold: '700' };

/** All before the first block, which is where `@import` rules must stand. A comment may hold braces. */
const STYLESHEET_HEAD = /^(?:[^{/]+|\/\*[^]*?\*\/|\/)*/;
const UNICODE_RANGE = /unicode-range\s*:[\s\w+?,-]*/gi;
const BASE64 = /;base64,[\w+/=]+/g;

function childrenOf(node: CssNode | null | undefined): CssNode[] {
  return node && 'children' in node && node.children ? node.children.toArray() : [];
}

function wordOf(node: CssNode): string {
  if (node.type === 'Dimension') return node.value + node.unit;
  if (node.type === 'Identifier') return node.name;
  return node.type === 'String' || node.type === 'Number' || node.type === 'Url' ? node.value : '';
}

function tidy(face: FontFace): FontFace {
  const weight = face.weight.toLowerCase() || 'normal';
  return { ...face, weight: WEIGHT_NUMBERS[weight] ?? weight, style: face.style.toLowerCase() || 'normal' };
}

/** The first file that a current browser would take: old sheets list Internet Explorer's EOT first. */
function fileOf(src: CssNode[], baseUrl: string): Pick<FontFace, 'sourceUrl' | 'format'> {
  const files = src.flatMap((node, index) => {
    if (node.type !== 'Url') return [];
    const next = src[index + 1];
    const declared = next?.type === 'Function' && next.name === 'format' ? childrenOf(next).map(wordOf)[0] : undefined;
    const format = declared ?? /\.(woff2?|[ot]tf|eot|svg)(?:[?#]|$)/i.exec(node.value)?.[1]?.toLowerCase() ?? null;
    return { sourceUrl: parseWebUrl(node.value, baseUrl)?.href ?? node.value, format };
  });
  const usable = files.find(({ format }) => format !== 'eot' && format !== 'embedded-opentype');
  return usable ?? files[0] ?? { sourceUrl: null, format: null };
}

function faceOf(declarations: CssNode[], baseUrl: string): FontFace {
  const values = new Map<string, CssNode[]>();
  for (const node of declarations) {
    if (node.type === 'Declaration') values.set(node.property.toLowerCase(), childrenOf(node.value));
  }
  const words = (property: string): string => (values.get(property) ?? []).map(wordOf).join(' ');
  const file = fileOf(values.get('src') ?? [], baseUrl);
  return tidy({
    family: words('font-family'),
    weight: words('font-weight'),
    style: words('font-style'),
    ...file,
    used: null,
    failed: false,
  });
}

function faceOfRule(rule: string, baseUrl: string): FontFace {
  // A font in the sheet itself, or the ranges of a Chinese one, would take the parser far longer than all else.
  const embedded: string[] = [];
  const short = rule.replace(UNICODE_RANGE, '').replace(BASE64, (data) => `;base64,${embedded.push(data) - 1}`);
  const [parsed] = childrenOf(parse(short));
  const face = faceOf(parsed?.type === 'Atrule' ? childrenOf(parsed.block) : [], baseUrl);
  return { ...face, sourceUrl: face.sourceUrl?.replace(/;base64,(\d+)/g, (_, index) => embedded[index]!) ?? null };
}

/** The faces that a stylesheet declares. */
export function* declaredFaces({ css, baseUrl }: StyleText): Steps<FontFace[]> {
  const faces: FontFace[] = [];
  for (const rule of fontRulesIn(css)) {
    if (rule) faces.push(faceOfRule(rule, baseUrl));
    yield;
  }
  return faces;
}

/** The addresses of the stylesheets that a stylesheet imports. */
export function importedSheets({ css, baseUrl }: StyleText): string[] {
  const head = STYLESHEET_HEAD.exec(css)?.[0] ?? '';
  if (!/@import/i.test(head)) return [];
  return childrenOf(parse(head, { parseRulePrelude: false })).flatMap((rule) => {
    const isImport = rule.type === 'Atrule' && rule.name.toLowerCase() === 'import';
    const address = isImport && childrenOf(rule.prelude).map(wordOf)[0];
    return (address && parseWebUrl(address, baseUrl)?.href) || [];
  });
}

/** The candidates that `known` lacks. One without a file adds nothing to a face of the same name, weight and style. */
export function newFaces(known: FontFace[], candidates: FontFace[]): FontFace[] {
  const seen = new Set<string>();
  function isNew(face: FontFace): boolean {
    const { family, sourceUrl } = face;
    const name = faceName(face);
    const fresh = !seen.has(name + (sourceUrl ?? ''));
    seen.add(name).add(name + (sourceUrl ?? ''));
    return fresh && family !== '';
  }
  known.forEach(isNew);
  return candidates.filter(isNew);
}

/** The faces known from the page alone. */
export function fontsOfPage(page: CollectedPage): FontFace[] {
  const inDocument = page.documentFonts.map(tidy);
  const rules = page.fontRules.flatMap((sheet) => atOnce(declaredFaces(sheet)));
  const declared = withUse(rules, inDocument);
  return newFaces([], page.unreadStylesheets.length ? declared : [...declared, ...inDocument]);
}

/** The document's faces whose files may yet turn up in its cross-origin stylesheets. */
export function fontsAwaitingStylesheets(page: CollectedPage): FontFace[] {
  return page.unreadStylesheets.length ? page.documentFonts.map(tidy) : [];
}
