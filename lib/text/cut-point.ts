/** `index`, or the next one if cutting there would part a surrogate pair. */
export function cutPoint(text: string, index: number): number {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00 ? index + 1 : index;
}
