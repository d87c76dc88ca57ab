import type { Style } from '../tree';
import type { Reader } from './reader';

/** One kind of content. An element may be of this kind if it has any of the tags, classes or roles. */
export interface Kind {
  tags?: readonly string[];
  /** Matches one whole class name. */
  classes?: RegExp;
  roles?: readonly string[];
  /** The kind holds a source that the page keeps out of sight. */
  evenIfHidden?: boolean;
  /** Reads the element, or returns false to leave it to the next kind. */
  read(element: Element, reader: Reader): boolean;
}

/** The kinds that an element may be, in the order given. */
export type KindsOf = (element: Element) => Kind[];

/** Reads an element's content as it stands, in a style if one is given. */
export function readAs(changes?: Partial<Style>): Kind['read'] {
  return (element, reader) => {
    reader.readContent(element, changes);
    return true;
  };
}

export function wholeClass(name: RegExp): RegExp {
  return new RegExp(`(?:^|\\s)(?:${name.source})(?:\\s|$)`);
}

export function classOf(element: Element): string {
  return element.getAttribute('class') ?? '';
}

export function indexKinds(kinds: Kind[]): KindsOf {
  const anyClass = wholeClass(new RegExp(kinds.flatMap(({ classes }) => classes?.source ?? []).join('|')));
  const patterns = kinds.map(({ classes }) => classes && wholeClass(classes));
  const known = new Map<string, Kind[]>();

  // Few elements have a role or a class of interest, so most are looked up by their tag alone.
  return (element) => {
    const tag = element.localName;
    const role = element.getAttribute('role');
    const className = element.getAttribute('class');
    const names = className && anyClass.test(className) ? className : '';
    const key = role || names ? `${tag}/${role}/${names}` : tag;
    let found = known.get(key);
    if (!found) {
      found = kinds.filter(
        ({ tags, roles }, index) =>
          tags?.includes(tag) || (role && roles?.includes(role)) || (names && patterns[index]?.test(names)),
      );
      known.set(key, found);
    }
    return found;
  };
}
