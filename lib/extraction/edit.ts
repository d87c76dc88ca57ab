import { PARTS, type Extraction, type ExtractionEdit, type Part } from '~/types/extraction';

/** For work that reports what it finds as edits. */
export interface DetailOptions {
  signal?: AbortSignal;
  onEdit(edit: ExtractionEdit): void;
}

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

function joinParts<Lists extends Partial<Record<Part, unknown[]>>>(all: (Lists | undefined)[]): Lists {
  const entries = PARTS.map((part) => [part, all.flatMap((lists) => lists?.[part] ?? [])] as const);
  return Object.fromEntries(entries.filter(([, items]) => items.length)) as Lists;
}

export interface EditBuffer {
  add(edit: ExtractionEdit): void;
  /** Hands on what is waiting, and resolves once everything added so far is applied. */
  flush(): Promise<void>;
}

/** Gathers many small edits into one every so often, so that a page of 2,000 pictures isn't stored and drawn 2,000 times. */
export function bufferEdits(apply: (edit: ExtractionEdit) => void | Promise<void>, everyMs = 150): EditBuffer {
  let waiting: ExtractionEdit[] = [];
  let applied: Promise<void> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): Promise<void> {
    clearTimeout(timer);
    if (!waiting.length) return applied;
    const merged: ExtractionEdit = {
      fields: Object.assign({}, ...waiting.map((edit) => edit.fields)),
      patch: joinParts(waiting.map((edit) => edit.patch)),
      append: joinParts(waiting.map((edit) => edit.append)),
    };
    waiting = [];
    applied = applied.then(() => apply(merged));
    return applied;
  }

  return {
    add(edit) {
      // A failure is kept in `applied`, and reaches whoever calls `flush`.
      if (!waiting.length) timer = setTimeout(() => flush().catch(() => undefined), everyMs);
      waiting.push(edit);
    },
    flush,
  };
}
