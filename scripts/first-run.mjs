// The collector runs once in each page, so all of it runs in the interpreter, and compiling takes a fifth of its time.
// Two rewrites of the bundle make that one run cheaper, and leave the source as it reads best.
import { parse } from 'acorn';
import { ancestor } from 'acorn-walk';
import MagicString from 'magic-string';

/** Modules that most pages need little of. */
const SELDOM_RUN = new RegExp(
  `readability postcss formula notes/ code/ table phrases quotes controls flatten list-letters text/scripts blobs reveal
  sprites svg backgrounds noscript reading/media reading/emphasis facts/dates choice/notes withheld
  gates sentences markup previews second-opinion page-numbers`
    .split(/\s+/)
    .join('|'),
);
/** esbuild puts a module's path above its code. */
const MODULE_HEADING = /^ {2}\/\/ (\S+\.(?:ts|js|json))$/gm;
const AS_ARRAY = 'var $asArray = (items) => (Array.isArray(items) ? items : Array.from(items));';

/** V8 reads a function twice, first to skip it and again when it is called, unless the function is in brackets. */
function compileAtOnce(code, node, parent) {
  if (node.type === 'FunctionDeclaration') {
    code.overwrite(node.start, node.id.end, `var ${node.id.name} = (function`);
    code.appendLeft(node.end, ');');
    if (node.start !== parent.body[0].start) code.move(node.start, node.end, parent.body[0].start);
  } else {
    code.prependRight(node.start, '(').appendLeft(node.end, ')');
  }
}

/** An index costs far less than an iterator. Anything but an array is read to its end before the loop starts. */
function loopByIndex(code, { left, right, body }) {
  code.overwrite(left.start, right.start, 'let $index = 0, $items = $asArray(', { contentOnly: true });
  const item = code.original.slice(left.start, left.end);
  code.overwrite(right.end, body.start, `); $index < $items.length; $index++) { ${item} = $items[$index];`);
  code.appendLeft(body.end, '}');
}

/** Takes an IIFE bundle that is not minified yet. */
export function tuneForFirstRun(bundle) {
  const code = new MagicString(bundle);
  const modules = [...bundle.matchAll(MODULE_HEADING)];
  const isUsuallyRun = ({ start }) => !SELDOM_RUN.test(modules.findLast(({ index }) => index < start)?.[1] ?? '');
  const program = parse(bundle, { ecmaVersion: 'latest', preserveParens: true });
  ancestor(program, {
    ForOfStatement: (node) => node.await || loopByIndex(code, node),
    Function(node, _state, ancestors) {
      const [grandparent, parent] = ancestors.slice(-3);
      const isMethod = parent.type === 'MethodDefinition' || parent.method || /^[gs]et$/.test(parent.kind);
      const isInBlock = node.type === 'FunctionDeclaration' && !grandparent.type.includes('Function');
      if (!isMethod && !isInBlock && !node.async && !node.generator && isUsuallyRun(node))
        compileAtOnce(code, node, parent);
    },
  });
  return code.appendLeft(bundle.indexOf('{') + 1, AS_ARRAY).toString();
}
