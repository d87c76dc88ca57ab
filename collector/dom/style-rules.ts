/** All that we read rules for is in an address or a font face. */
const WORTH_READING = /url\(|image-set\(|@font-face|@import/i;

export interface PageRules {
  /** The document's CSS rules, nested and imported ones too, each with the address of its sheet. */
  rules: { rule: CSSRule; baseUrl: string }[];
  /** The addresses of the cross-origin sheets, which hide their rules. */
  unread: string[];
}

function rulesOf(sheet: CSSStyleSheet): CSSRuleList | null {
  try {
    return sheet.cssRules;
  } catch {
    return null;
  }
}

/** Searching a `<style>` as text is far faster than asking for its rules. One that scripts fill has no rules in its text. */
function canSkip({ ownerNode }: CSSStyleSheet): boolean {
  const text = ownerNode?.textContent ?? '';
  return text.includes('{') && !WORTH_READING.test(text);
}

export function pageRules(): PageRules {
  const found: PageRules['rules'] = [];
  const unread = new Set<string>();

  function visitRules(rules: CSSRuleList, baseUrl: string): void {
    for (let index = 0, count = rules.length; index < count; index++) {
      const rule = rules[index] as CSSRule & Partial<CSSImportRule & CSSGroupingRule>;
      found.push({ rule, baseUrl });
      if (rule.styleSheet) visitSheet(rule.styleSheet);
      else if (rule.cssRules) visitRules(rule.cssRules, baseUrl);
    }
  }

  function visitSheet(sheet: CSSStyleSheet): void {
    if (canSkip(sheet)) return;
    const rules = rulesOf(sheet);
    if (rules) visitRules(rules, sheet.href ?? document.baseURI);
    else if (sheet.href) unread.add(sheet.href);
  }

  for (const sheet of [...document.styleSheets, ...(document.adoptedStyleSheets ?? [])]) visitSheet(sheet);
  return { rules: found, unread: [...unread] };
}
