import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { editExtraction } from '~/lib/storage/extractions';
import { collapseSpaces } from '~/lib/text/spaces';

const MAX_TAGS = 20;
const MAX_TAG_LENGTH = 40;
/** Also the commas of Chinese, Japanese and Arabic keyboards. */
const SEPARATOR = /[,，、،\n]/;

/** The tags in a line as it was typed, once each whatever their case. Throws if there are too many, or one is too long. */
export function parseTags(typed: string): string[] {
  const all = typed.normalize('NFC').split(SEPARATOR).map(collapseSpaces).filter(Boolean);
  const tags = new Map<string, string>();
  for (const tag of all) tags.set(tag.toLowerCase(), tags.get(tag.toLowerCase()) ?? tag);
  if (tags.size > MAX_TAGS) throw new PlainError(`A page can have up to ${MAX_TAGS} tags.`);
  if (all.some((tag) => [...tag].length > MAX_TAG_LENGTH)) {
    throw new PlainError(`A tag can have up to ${MAX_TAG_LENGTH} characters. Put commas between tags.`);
  }
  return [...tags.values()];
}

export async function setTags(device: Device, id: string, tags: string[]): Promise<void> {
  if (!(await editExtraction(device, id, { fields: { tags } }))) {
    throw new PlainError('This page is no longer in the library.');
  }
}
