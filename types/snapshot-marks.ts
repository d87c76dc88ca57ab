/** The attributes by which a snapshot says what HTML can't. */
export const MARKS = {
  /** On a custom element that no script had defined. With no script, `:defined` would match none of them. */
  undefinedElement: 'data-snapshot-undefined',
  /** Which candidate of a `srcset` was shown, counted from 0. */
  chosenCandidate: 'data-snapshot-candidate',
  /** On a `<style>` with rules of a linked stylesheet: what their addresses resolve against. */
  sheetAddress: 'data-snapshot-sheet',
  /** `href` and `src` as the page wrote them, for selectors such as `[href^="http"]`. */
  writtenHref: 'data-snapshot-link',
  writtenSrc: 'data-snapshot-file',
};
