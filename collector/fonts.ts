import type { FontFace } from '~/types/details';
import type { CollectedPage, StyleText } from '~/types/messages';
import type { PageRules } from './dom/style-rules';
import { readTextFonts } from './text-fonts';

type PageFonts = Pick<CollectedPage, 'fontRules' | 'unreadStylesheets' | 'documentFonts' | 'textFonts'>;

/** Gathers `@font-face` rules as text. The app parses them, as it does the sheets that only it can fetch. */
export function readFonts({ rules, unread }: PageRules, elements: Element[]): PageFonts {
  const fontRules: StyleText[] = [];
  for (const { rule, baseUrl } of rules) {
    if (rule instanceof CSSFontFaceRule) fontRules.push({ css: rule.cssText, baseUrl });
  }

  const documentFonts = Array.from(document.fonts, ({ family, weight, style, status }): FontFace => ({
    family: family.replace(/^(["'])(.*)\1$/, '$2'),
    weight,
    style,
    sourceUrl: null,
    format: null,
    used: status !== 'unloaded',
    failed: status === 'loading' ? null : status === 'error',
  }));
  return { fontRules, unreadStylesheets: unread, documentFonts, textFonts: readTextFonts(elements, documentFonts) };
}
