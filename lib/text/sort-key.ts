import { foldText } from './fold';

/** A number goes after its count of digits, so that comparing letter by letter compares values. */
function withLength(_number: string, digits: string): string {
  return `${String(digits.length).padStart(2, '0')}${digits}`;
}

/** Sorts "Émile" among the Es, “Quoted” among the Qs, and "Part 2" before "Part 10". */
export function sortKey(text: string): string {
  return foldText(text)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/0*(\d+)/g, withLength);
}

export function sortByText<Item>(items: Item[], textOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: sortKey(textOf(item)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
