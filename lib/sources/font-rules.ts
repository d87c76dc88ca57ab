// Parsing a whole stylesheet takes a phone over a second for 500 KB, so its `@font-face` rules are picked out first.

/** Comments, strings, unquoted addresses and escapes, in which nothing starts or ends a rule. */
const OPAQUE =
  /\/\*[^]*?(?:\*\/|$)|"[^"\\\n]*(?:\\[^][^"\\\n]*)*"?|'[^'\\\n]*(?:\\[^][^'\\\n]*)*'?|url\([^"'()]*\)|\\[^]/;
const TOKEN = `${OPAQUE.source}|(@font-face)|\\}`;

/** The text of each `@font-face` rule. After every other block it yields null, so that the caller can pause. */
export function* fontRulesIn(css: string): Generator<string | null> {
  const tokens = new RegExp(TOKEN, 'gi');
  let start: number | null = null;
  for (;;) {
    const token = tokens.exec(css);
    if (token?.[1]) start ??= token.index;
    if (token && token[0] !== '}') continue;
    // The end of the file closes an open rule.
    yield start === null ? null : css.slice(start, token ? tokens.lastIndex : undefined);
    if (!token) return;
    start = null;
  }
}
