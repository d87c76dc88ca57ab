import { groupBy } from '~/lib/group-by';
import type { FontFace } from '~/types/details';

type Use = Pick<FontFace, 'used' | 'failed'>;

export function faceName({ family, weight, style }: FontFace): string {
  return `${family.toLowerCase()}\n${weight}\n${style}\n`;
}

/** What the faces agree on. */
function sharedUse(faces: FontFace[]): Use {
  const used = faces.filter((face) => face.used);
  if (!used.length) return { used: false, failed: false };
  const isLoading = used.some(({ failed }) => failed === null);
  return { used: used.length === faces.length || null, failed: isLoading ? null : faces.every(({ failed }) => failed) };
}

/**
 * Gives declared faces the load state of the document's faces, which name no file. Faces of one name differ in their
 * range of characters, and both lists have them in the same order.
 */
export function withUse(declared: FontFace[], inDocument: FontFace[]): FontFace[] {
  const [declaredByName, liveByName] = [groupBy(declared, faceName), groupBy(inDocument, faceName)];

  function stateOf(face: FontFace): Use {
    const siblings = declaredByName.get(faceName(face)) ?? [];
    const live = liveByName.get(faceName(face)) ?? [];
    const isSameFile = siblings.map(({ sourceUrl }) => sourceUrl === face.sourceUrl);
    if (live.length !== siblings.length && !isSameFile.every(Boolean)) return sharedUse(live);
    // Of a rule that is repeated, only the last copy loads.
    return sharedUse(live.filter(({ used }, index) => used && isSameFile[index] !== false));
  }

  return declared.map((face) => ({ ...face, ...stateOf(face) }));
}
