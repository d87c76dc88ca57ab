// MathML as TeX. MathJax's drawings keep MathML's names, so they are read here too.
import { COMMAND_OF_SYMBOL, FUNCTION_NAMES, ACCENT_COMMANDS } from '~/lib/text/tex-symbols';

const TOKEN = /^(mi|mn|mo|mtext|ms)$/;
const STRUCTURE =
  /^(m(row|frac|sqrt|root|su[bp]|subsup|under|over|underover|table|tr|labeledtr|td|fenced|space|style|padded|phantom|enclose|multiscripts|prescripts)|none|texatom|semantics|annotation(-xml)?)$/;
const LARGE_OPERATOR = /^\\(sum|prod|int|oint|bigcup|bigcap|lim|max|min|sup|inf) ?$/;
/** Where MathJax's drawings hold the parts in another order than MathML does. */
const DRAWN_ORDER: Record<string, number[]> = {
  'mjx-msubsup': [0, 2, 1],
  'mjx-munderover': [1, 2, 0],
  'mjx-mover': [1, 0],
  'mjx-mroot': [1, 0],
  'g-msubsup': [0, 2, 1],
};
const DEEPEST_FORMULA = 100;

const nameOf = (element: Element): string =>
  (element.getAttribute('data-mml-node') ?? element.localName).replace(/^mjx-|^\w+:/, '').toLowerCase();

function textOf(token: Element): string {
  const glyphs = Array.from(token.querySelectorAll('[data-c], mjx-c[class]'), (glyph) => {
    const code = parseInt(glyph.getAttribute('data-c') ?? /mjx-c([\dA-F]+)/.exec(glyph.className)?.[1] ?? '', 16);
    return code <= 0x10ffff ? String.fromCodePoint(code) : '';
  });
  // Italic and bold letters have code points of their own, and invisible operators say nothing in TeX.
  return (glyphs.join('') || (token.textContent ?? ''))
    .replace(/[\u{1d400}-\u{1d7ff}\u210e]/gu, (letter) => letter.normalize('NFKC'))
    .replace(/[\u2061-\u2064]/g, '');
}

/** The nearest descendants that are MathML, past any boxes that a renderer put between. */
function partsOf(element: Element): Element[] {
  return Array.from(element.children).flatMap((child) => {
    const name = nameOf(child);
    return TOKEN.test(name) || STRUCTURE.test(name) ? child : partsOf(child);
  });
}

const escapeTex = (text: string): string =>
  text.replace(/[{}#$%&_]/g, '\\$&').replace(/\\(?![{}#$%&_])/g, '\\backslash ');

function tokenTex(name: string, raw: string): string {
  const text = raw.trim();
  if (!text) return raw ? '\\ ' : '';
  if (name === 'mtext' || name === 'ms') return `\\text{${escapeTex(raw)}}`;
  if (FUNCTION_NAMES.has(text)) return `\\${text} `;
  if (/^[a-z]{2,}$/i.test(text)) return `\\mathrm{${text}}`;
  return Array.from(escapeTex(text), (sign) => {
    const command = COMMAND_OF_SYMBOL.get(sign);
    return command ? `\\${command} ` : sign.replace('−', '-');
  }).join('');
}

const braced = (tex: string): string => `{${tex.trim()}}`;
const script = (sign: string, tex: string): string => (tex ? sign + (/^\w$/.test(tex) ? tex : braced(tex)) : '');
const base = (tex: string): string => (/^(.|[\d.]+|\\\w+ ?|\(.*\))$/u.test(tex) ? tex.trim() : braced(tex));

function stacked(on: string, under: string, over: string): string {
  if (LARGE_OPERATOR.test(on)) return `${base(on)}${script('_', under)}${script('^', over)} `;
  const accent = ACCENT_COMMANDS.get(over.trim());
  const top = over ? `${accent ? `\\${accent}` : `\\overset${braced(over)}`}${braced(on)}` : on;
  return under ? `\\underset${braced(under)}${braced(top)}` : top;
}

type Form = (parts: string[], element: Element) => string;

const FORMS: Record<string, Form> = {
  mfrac: ([top = '', bottom = ''], element) =>
    /^0(px|pt|em)?$/.test(element.getAttribute('linethickness') ?? '')
      ? braced(`${top} \\atop ${bottom}`)
      : `\\frac${braced(top)}${braced(bottom)}`,
  msqrt: (parts) => `\\sqrt${braced(parts.filter((part) => part !== '√').join(''))}`,
  mroot(parts) {
    const [radicand = '', index = ''] = parts;
    return `\\sqrt[${index.trim()}]${braced(radicand)}`;
  },
  msup: ([on = '', up = '']) => base(on) + script('^', up),
  msub: ([on = '', down = '']) => base(on) + script('_', down),
  msubsup: ([on = '', down = '', up = '']) => base(on) + script('_', down) + script('^', up),
  munder: ([on = '', under = '']) => stacked(on, under, ''),
  mover: ([on = '', over = '']) => stacked(on, '', over),
  munderover: ([on = '', under = '', over = '']) => stacked(on, under, over),
  mmultiscripts([on = '', ...scripts], element) {
    const divide = partsOf(element).findIndex((part) => nameOf(part) === 'mprescripts');
    const written = (pairs: string[]): string => pairs.map((tex, index) => script(index % 2 ? '^' : '_', tex)).join('');
    if (divide < 0) return base(on) + written(scripts);
    return `{}${written(scripts.slice(divide))}${base(on)}${written(scripts.slice(0, divide - 1))}`;
  },
  mfenced(parts, element) {
    const sign = (name: string, usual: string): string => tokenTex('mo', element.getAttribute(name) ?? usual);
    return sign('open', '(') + parts.join(sign('separators', ',').charAt(0)) + sign('close', ')');
  },
  mtable: (rows) => `\\begin{matrix} ${rows.join(' \\\\ ')} \\end{matrix}`,
  mtr: (cells) => cells.join(' & '),
  mlabeledtr: (cells) => cells.slice(1).join(' & '),
  mspace: () => '\\ ',
  mphantom: () => '',
  semantics: ([shown = '']) => shown,
};

export function texOfMathml(element: Element, depth = 0): string {
  const name = nameOf(element);
  if (name.startsWith('annotation')) return '';
  if (TOKEN.test(name) || depth > DEEPEST_FORMULA) return tokenTex(name, textOf(element));
  const parts = partsOf(element)
    .map((part) => texOfMathml(part, depth + 1))
    .filter((tex) => name !== 'mroot' || tex !== '√');
  if (!element.firstElementChild && name !== 'mspace') return tokenTex('mo', textOf(element));
  const order = DRAWN_ORDER[element.localName === 'g' ? `g-${name}` : element.localName];
  const ordered = order ? order.map((index) => parts[index] ?? '') : parts;
  return Object.hasOwn(FORMS, name) ? (FORMS[name] as Form)(ordered, element) : ordered.join('');
}
