import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { tuneForFirstRun } from '~/scripts/first-run.mjs';

const bundleOf = (contents) =>
  buildSync({ stdin: { contents }, bundle: true, write: false, format: 'iife' }).outputFiles[0].text;

function run(script, input) {
  const context = { input };
  runInNewContext(script, context);
  return JSON.stringify(context.output);
}

const PROGRAMS = {
  'functions called above their declaration': `output = outer();
    function outer() { return inner(2); function inner(n) { return n ? input.concat(inner(n - 1)) : []; } }`,
  'methods, getters and generators': `function* twice(n) { yield n; yield n; }
    class Box { get first() { return input[0]; } all() { return input.flatMap((n) => [...twice(n)]); } }
    output = [new Box().first, new Box().all(), { size() { return input.length; } }.size()];`,
  'nested loops with labels and no braces': `output = [];
    rows: for (const a of input) for (const b of input) { if (b > a) continue rows; if (b < -5) break; output.push(b); }`,
  'closures over the item': `const later = []; for (const n of input) later.push(() => n); output = later.map((f) => f());`,
  'sets, maps and text': `output = [];
    for (const n of new Set(input)) output.push(n);
    for (const [key, { n = 7 }] of new Map(input.map((n) => [n, n ? { n } : {}]))) output.push(key, n);
    for (const sign of 'a😀' + input) output.push(sign);`,
  'an array that grows meanwhile': `output = [...input]; for (const n of output) if (n > 0) output.push(n - 3);`,
  'functions at the edges of a loop': `output = []; let last;
    for (const f of [() => input]) last = () => f();
    for (const g of input.length ? [last] : [function () { return 0; }]) output.push(g());`,
};

test.each(Object.entries(PROGRAMS))('the tuned bundle does the same: %s', (_name, program) => {
  const plain = bundleOf(program);
  const tuned = tuneForFirstRun(plain);
  expect(tuned).not.toMatch(/for \(const .* of /);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -9, max: 9 })), (input) => {
      expect(run(tuned, input)).toBe(run(plain, input));
    }),
    { numRuns: 20 },
  );
});

test('brackets the functions of most modules, and not those that seldom run', () => {
  const tuned = tuneForFirstRun(`(() => {
  // collector/links/index.ts
  function usual() {}
  // collector/writing/reading/tables.ts
  function seldom() {}
})();`);
  expect(tuned).toContain('var usual = (function() {})');
  expect(tuned).toContain('function seldom() {}');
});
