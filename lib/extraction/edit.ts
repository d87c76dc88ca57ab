import { PARTS, type Extraction, type ExtractionEdit } from '~/types/extraction';

/** A copy of the extraction with the edit made. Untouched lists and rows keep their identity, so views can skip them. */
export function applyEdit(extraction: Extraction, { fields, patch, append }: ExtractionEdit): Extraction {
  const edited = { ...extraction, ...fields };
  for (const part of PARTS) {
    if (!patch?.[part] && !append?.[part]) continue;
    const patches = new Map<string, object>();
    for (const item of patch?.[part] ?? []) patches.set(item.id, { ...patches.get(item.id), ...item });
    const items = extraction[part].map((item) => (patches.has(item.id) ? { ...item, ...patches.get(item.id) } : item));
    Object.assign(edited, { [part]: [...items, ...(append?.[part] ?? [])] });
  }
  return edited;
}
