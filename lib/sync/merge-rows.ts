import { PARTS } from '~/types/extraction';
import type { LinkCheck } from '~/types/link';
import type { RowValues } from '~/types/records';

type Values = RowValues[string][string];

const checkedAt = (values: Values): string => (values.checkResult as LinkCheck | undefined)?.checkedAt ?? '';

/** A newer verdict beats an older one, and a picture whose larger file was found beats one whose wasn't. */
function isBetter(values: Values, other: Values): boolean {
  return checkedAt(values) > checkedAt(other) || ('src' in values && !('src' in other));
}

/**
 * Two devices may each have checked or measured different rows, so their records are joined. Where both have a row and
 * neither is better, the later record's stands. With nothing to add, the result is `theirs` down to its order.
 */
export function mergeRows(theirs: RowValues, ours: RowValues, oursIsLater: boolean): RowValues {
  const merged = { ...theirs };
  for (const part of PARTS) {
    const rows = ours[part];
    if (!rows) continue;
    const byId = (merged[part] = { ...theirs[part] });
    for (const [id, values] of Object.entries(rows)) {
      const other = byId[id];
      if (!other || (oursIsLater ? !isBetter(other, values) : isBetter(values, other))) byId[id] = values;
    }
  }
  return merged;
}
