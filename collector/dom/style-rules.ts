function rulesOf(sheet: CSSStyleSheet | null): CSSRuleList | null {
  try {
    return sheet?.cssRules ?? null;
  } catch {
    // A cross-origin sheet hides its rules.
    return null;
  }
}

/** Visits the document's CSS rules, nested and imported ones too. Returns the addresses of the sheets that it may not read. */
export function forEachRule(visit: (rule: CSSRule, baseUrl: string) => void): string[] {
  const unread = new Set<string>();

  function visitRules(rules: CSSRuleList, baseUrl: string): void {
    for (let index = 0, count = rules.length; index < count; index++) {
      const rule = rules[index] as CSSRule & Partial<CSSImportRule & CSSGroupingRule>;
      visit(rule, baseUrl);
      if (rule.styleSheet) visitSheet(rule.styleSheet);
      else if (rule.cssRules) visitRules(rule.cssRules, baseUrl);
    }
  }

  function visitSheet(sheet: CSSStyleSheet): void {
    const rules = rulesOf(sheet);
    if (rules) visitRules(rules, sheet.href ?? document.baseURI);
    else if (sheet.href) unread.add(sheet.href);
  }

  for (const sheet of [...document.styleSheets, ...(document.adoptedStyleSheets ?? [])]) visitSheet(sheet);
  return [...unread];
}
