// A feature is one byte, so shares and counts are scaled to fit.

/** Mean lexicon scores are multiplied by this, to keep their fractions. */
export const SCORE_SCALE = 4;

export const share = (part: number, whole = 1): number => (whole > 0 ? (100 * part) / whole : 0);
export const amount = (count: number): number => 12 * Math.log1p(count);
/** For a count that may be negative. */
export const offset = (count: number): number => 128 + Math.sign(count) * amount(Math.abs(count));
export const flag = (value: unknown): number => (value ? 1 : 0);
