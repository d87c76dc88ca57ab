import type { Style } from '../tree';
import type { Reader } from './reader';

/** One kind of content. An element may be of this kind if it has any of the tags, classes or roles. */
export interface Kind {
  tags?: readonly string[];
  classes?: readonly string[];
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

/** A list of tags, classes or roles, written with spaces between them. */
export function names(list: string): string[] {
  return list.trim().split(/\s+/);
}

export function classOf(element: Element): string {
  return element.getAttribute('class') ?? '';
}

const NO_KINDS: Kind[] = [];

function groupBy(kinds: Kind[], trait: 'tags' | 'classes' | 'roles'): Map<string, Kind[]> {
  const groups = new Map<string, Kind[]>();
  for (const kind of kinds) {
    for (const name of kind[trait] ?? []) if (!groups.get(name)?.push(kind)) groups.set(name, [kind]);
  }
  return groups;
}

/** Looks kinds up by tag alone, which spares two questions to the browser for each element. */
export function indexByTag(kinds: Kind[]): KindsOf {
  const byTag = groupBy(kinds, 'tags');
  return (element) => byTag.get(element.localName) ?? NO_KINDS;
}

export function indexKinds(kinds: Kind[]): KindsOf {
  const ofTag = indexByTag(kinds);
  const byRole = groupBy(kinds, 'roles');
  const byClass = groupBy(kinds, 'classes');
  const byClassList = new Map<string | null, Kind[]>([[null, NO_KINDS]]);

  return (element) => {
    const classList = element.getAttribute('class');
    let ofClass = byClassList.get(classList);
    if (!ofClass) {
      ofClass = NO_KINDS;
      for (const name of classList?.split(/\s/) ?? [])
        if (byClass.has(name)) ofClass = ofClass.concat(byClass.get(name) ?? []);
      byClassList.set(classList, ofClass);
    }
    const ofRole = byRole.get(element.getAttribute('role') ?? '');
    if (!ofRole && !ofClass.length) return ofTag(element);
    const found = [...ofTag(element), ...ofClass, ...(ofRole ?? [])];
    return kinds.filter((kind) => found.includes(kind));
  };
}
