import { remembered } from '../remembered';

/** The `class` attribute. Unlike `className`, it is a string on SVG elements too. */
export function classOf(element: Element): string {
  return element.getAttribute('class') ?? '';
}

/** A list of tags, classes or roles, written with spaces between them. */
export function names(list: string): string[] {
  return list.trim().split(/\s+/);
}

const classesIn = remembered((list: string): string[] => list.replace(/\d/g, '').match(/\S+/g) ?? []);

/** Whether two elements have one tag and a class in common, numbers aside, or differ by one class such as `active`. */
export function looksAlike(one: Element, other: Element): boolean {
  if (one.localName !== other.localName) return false;
  const own = classesIn(classOf(one));
  const others = classesIn(classOf(other));
  return own === others || own.length + others.length < 2 || own.some((name) => others.includes(name));
}
