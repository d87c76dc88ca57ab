// The package's root also loads its grammar data, which is most of its size.
declare module 'css-tree/parser' {
  import type { parse } from 'css-tree';

  const parser: typeof parse;
  export default parser;
}

declare module 'css-tree/utils' {
  export const ident: { decode(escaped: string): string };
}
