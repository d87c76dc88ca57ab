/** The `class` attribute. Unlike `className`, it is a string on SVG elements too. */
export function classOf(element: Element): string {
  return element.getAttribute('class') ?? '';
}

/** A list of tags, classes or roles, written with spaces between them. */
export function names(list: string): string[] {
  return list.trim().split(/\s+/);
}
