import { escapeLineStart } from '~/lib/text/markdown-escape';

/**
 * A parser that knows no maths reads TeX as Markdown. Spaces, which TeX ignores, keep it from finding HTML, a link or
 * a footnote there, and signs that would end the formula early get their TeX names.
 */
function guarded(tex: string): string {
  let isInText = false;
  return tex
    .replace(/\\.|\$|`|\\$/g, (found) => {
      if (found === '$') return (isInText = !isInText) ? '\\(' : '\\)';
      return found === '\\' ? '' : found.replace(/\\?`/, '‘');
    })
    .replace(/<(?! )|\](?=[(:[])|\[(?=\^)|\^(?=\[)|&(?=#?\w+;)/g, '$& ')
    .trim();
}

export function inlineFormula(tex: string, isInCell: boolean): string {
  const safe = guarded(isInCell ? tex.replace(/\\?\|/g, (bar) => (bar === '|' ? '\\vert ' : '\\Vert ')) : tex);
  return `$${safe || '{}'}$`;
}

export function displayedFormula(tex: string): string {
  const safe = guarded(tex);
  const opensBlock = escapeLineStart(safe) !== safe || /^([*_~[]|$)/.test(safe);
  return `$$\n${opensBlock ? '{}' : ''}${safe}\n$$`;
}
