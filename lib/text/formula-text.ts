// TeX as it would be typed in a plain message. A command that isn't known stays as it is written.
import { COMBINING_ACCENTS, FUNCTION_NAMES, SYMBOL_OF_COMMAND } from './tex-symbols';
import { scriptText } from './scripts';

const TOKEN = /\\(?:begin\{array\}\{[^{}]*\}|(?:begin|end)\{[^{}]*\}|[a-zA-Z]+\*?|.)|\s+|./gsu;
const TYPEFACE = /^(math[a-z]+|text[a-z]*|operatorname\*?|boldsymbol|bm|mbox|underline|boxed|ce)$/;
const SAYS_NOTHING = /^(left|right|[bB]igg?[lr]?|(display|text|script)style|(no)?limits|nonumber|rm|bf|it|!)$/;
const SPACE = /^(q?quad|[,;: ])$/;
const BRACKETS: Record<string, string> = { pmatrix: '()', bmatrix: '[]', vmatrix: '||', cases: '{}' };
const DEEPEST_GROUP = 100;

/** Brackets anything but a single number or letter. */
const operand = (text: string): string => (/^([\d.]+|.\p{M}*[²³¹⁰-₟]*|\([^()]*\))$/u.test(text) ? text : `(${text})`);

export function formulaText(tex: string): string {
  const tokens = tex.match(TOKEN) ?? [];
  let position = 0;
  let depth = 0;

  function until(closer: string): string {
    let text = '';
    while (position < tokens.length && tokens[position] !== closer) text += next();
    position++;
    return text;
  }

  function argument(): string {
    if (!tokens[position]?.trim()) position++;
    return next().trim();
  }

  function fraction(): string {
    const before = tokens[position - 2] ?? '';
    const text = `${operand(argument())}/${operand(argument())}`;
    const following = tokens.slice(position, position + 2).find((token) => token.trim()) ?? '';
    const isFactor =
      /^[\p{L}\d(^]|^\\(?!right|end|tag|\\|,)/u.test(following) && !/^\\(le|ge|ne|approx|to)/.test(following);
    return isFactor || /^[\p{L}\d]$/u.test(before) ? `(${text})` : text;
  }

  function command(name: string): string {
    const [, edge, environment = ''] = /^(begin|end)\{([^}]*)/.exec(name) ?? [];
    if (edge) return BRACKETS[environment]?.[edge === 'begin' ? 0 : 1] ?? '';
    if (/^[dtc]?frac$/.test(name)) return fraction();
    if (name === 'sqrt') {
      const index = tokens[position] === '[' ? (position++, scriptText('sup', until(']'))) : '';
      return `${index}√${operand(argument())}`;
    }
    if (name === 'tag') return ` (${argument()})`;
    if (name === 'label') return argument() && '';
    if (name === '\\') return '; ';
    if (TYPEFACE.test(name)) return tokens[position] === '{' ? next() : argument();
    if (COMBINING_ACCENTS.has(name)) return operand(argument()) + COMBINING_ACCENTS.get(name);
    if (FUNCTION_NAMES.has(name)) return ` ${name}`;
    if (SPACE.test(name)) return ' ';
    if (SAYS_NOTHING.test(name)) return tokens[position] === '.' ? (position++, '') : '';
    const symbol = SYMBOL_OF_COMMAND.get(name) ?? (name.length === 1 && !/[a-z]/i.test(name) ? name : null);
    if (symbol) return symbol;
    let unknown = `\\${name}`;
    while (tokens[position] === '{') unknown += `{${next()}}`;
    return unknown;
  }

  function read(token: string): string {
    if (token === '{') return until('}');
    if (token === '^' || token === '_') {
      const text = argument();
      return /^[′∘]+$/.test(text)
        ? text.replace('∘', '°')
        : scriptText(token === '^' ? 'sup' : 'sub', text.replace(/ /g, ''));
    }
    if (token === '&' || token === '~') return ' ';
    return token[0] === '\\' ? command(token.slice(1)) : token;
  }

  function next(): string {
    const token = tokens[position++] ?? '';
    if (depth >= DEEPEST_GROUP) return token;
    depth++;
    const text = read(token);
    depth--;
    return text;
  }

  return until('')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[;)\]])/g, '')
    .replace(/([([]) /g, '$1')
    .trim();
}
