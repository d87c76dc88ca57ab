/** A stretch of a string: from its first code unit up to, and not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

export interface Replacement extends Span {
  text: string;
}

/** The replacements are in order, and don't overlap. */
export function replaceSpans(source: string, replacements: Replacement[]): string {
  const pieces = replacements.map(
    ({ from, text }, index) => source.slice(replacements[index - 1]?.to ?? 0, from) + text,
  );
  return pieces.join('') + source.slice(replacements.at(-1)?.to ?? 0);
}

/** By bisection, the first index below `count` from which on `isPast` holds, or else `count`. */
export function bisect(count: number, isPast: (index: number) => boolean): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Those of `sorted`, which don't overlap each other, that overlap `span`. */
export function overlapping<Item extends Span>(sorted: Item[], { from, to }: Span): Item[] {
  return sorted.slice(
    bisect(sorted.length, (index) => sorted[index]!.to > from),
    bisect(sorted.length, (index) => sorted[index]!.from >= to),
  );
}

/** The span without the white space at its ends. */
export function trimSpan(source: string, { from, to }: Span): Span {
  const text = source.slice(from, to).trimStart();
  return { from: to - text.length, to: to - text.length + text.trimEnd().length };
}
