import type { FontFace } from '~/types/details';
import type { CollectedPage, StyleText } from '~/types/messages';

type PageFonts = Pick<CollectedPage, 'fontRules' | 'unreadStylesheets' | 'documentFonts'>;

function rulesOf(sheet: CSSStyleSheet | null): CSSRuleList | null {
  try {
    return sheet?.cssRules ?? null;
  } catch {
    // A cross-origin sheet hides its rules.
    return null;
  }
}

/** Gathers `@font-face` rules as text. The app parses them, as it does the sheets that only it can fetch. */
export function readFonts(): PageFonts {
  const fontRules: StyleText[] = [];
  const unread = new Set<string>();

  function visitRules(rules: CSSRuleList, baseUrl: string): void {
    for (let index = 0; index < rules.length; index++) {
      const rule = rules[index] as CSSRule;
      if (rule.type === CSSRule.STYLE_RULE) continue;
      if (rule.type === CSSRule.FONT_FACE_RULE) {
        fontRules.push({ css: rule.cssText, baseUrl });
      } else if (rule.type === CSSRule.IMPORT_RULE) {
        visitSheet((rule as CSSImportRule).styleSheet);
      } else if ('cssRules' in rule) {
        visitRules(rule.cssRules as CSSRuleList, baseUrl);
      }
    }
  }

  function visitSheet(sheet: CSSStyleSheet | null): void {
    const rules = rulesOf(sheet);
    if (rules) visitRules(rules, sheet?.href ?? document.baseURI);
    else if (sheet?.href) unread.add(sheet.href);
  }

  for (const sheet of [...document.styleSheets, ...(document.adoptedStyleSheets ?? [])]) visitSheet(sheet);

  const documentFonts: FontFace[] = [];
  document.fonts.forEach(({ family, weight, style }) => {
    documentFonts.push({
      family: family.replace(/^(["'])(.*)\1$/, '$2'),
      weight,
      style,
      sourceUrl: null,
      format: null,
    });
  });
  return { fontRules, unreadStylesheets: [...unread], documentFonts };
}
