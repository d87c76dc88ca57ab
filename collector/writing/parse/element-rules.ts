import type { Style } from '../tree';
import type { ElementRule, RuleLookup } from './parser';

/** Reads an element's content as it stands, in a style if one is given. */
export function readAs(changes?: Partial<Style>): ElementRule['read'] {
  return (element, parser) => {
    parser.readContent(element, changes);
    return true;
  };
}

/** Among a rule's tags, any custom element that no rule names. */
export const CUSTOM_ELEMENT = '*-*';
const NO_RULES: ElementRule[] = [];

function groupBy(rules: ElementRule[], trait: 'tags' | 'classes' | 'roles'): Map<string, ElementRule[]> {
  const groups = new Map<string, ElementRule[]>();
  for (const rule of rules) {
    for (const name of rule[trait] ?? []) if (!groups.get(name)?.push(rule)) groups.set(name, [rule]);
  }
  return groups;
}

/** Looks rules up by tag alone, which spares two questions to the browser for each element. */
export function indexByTag(rules: ElementRule[]): RuleLookup {
  const byTag = groupBy(rules, 'tags');
  return ({ localName }) =>
    byTag.get(localName) ?? ((localName.includes('-') && byTag.get(CUSTOM_ELEMENT)) || NO_RULES);
}

export function indexRules(rules: ElementRule[]): RuleLookup {
  const ofTag = indexByTag(rules);
  const byRole = groupBy(rules, 'roles');
  const byClass = groupBy(rules, 'classes');
  const byClassList = new Map<string | null, ElementRule[]>([[null, NO_RULES]]);

  return (element) => {
    const classList = element.getAttribute('class');
    let ofClass = byClassList.get(classList);
    if (!ofClass) {
      ofClass = NO_RULES;
      for (const name of classList?.split(/\s/) ?? [])
        if (byClass.has(name)) ofClass = ofClass.concat(byClass.get(name) ?? []);
      byClassList.set(classList, ofClass);
    }
    const ofRole = byRole.get(element.getAttribute('role') ?? '');
    if (!ofRole && !ofClass.length) return ofTag(element);
    const found = [...ofTag(element), ...ofClass, ...(ofRole ?? [])];
    return rules.filter((rule) => found.includes(rule));
  };
}
