/** An address runs to the next space, so commas inside it don't split it. */
const CANDIDATE = /[\s,]*(\S*[^\s,])(?:,+(?=\s|$)|\s+([^,]*))?/g;

/** The candidates of a `srcset`, as they are written. */
export function splitSrcset(srcset: string): { address: string; descriptors: string }[] {
  return Array.from(srcset.matchAll(CANDIDATE), ([, address = '', descriptors = '']) => ({ address, descriptors }));
}
