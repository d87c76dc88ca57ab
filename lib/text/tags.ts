/** Equal for two spellings of one tag. */
export function tagKey(tag: string): string {
  return tag.toLowerCase();
}

/** Each once, as it is first spelled. */
export function uniqueTags(tags: string[]): string[] {
  const keys = new Set<string>();
  return tags.filter((tag) => !keys.has(tagKey(tag)) && keys.add(tagKey(tag)));
}
