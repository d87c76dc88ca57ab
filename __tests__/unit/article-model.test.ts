import { statSync } from 'node:fs';
import fc from 'fast-check';
import { packTrees } from '~/bench/article/boost';
import { foldOf } from '~/bench/article/folds';
import { matchPage, scoreCorpus } from '~/bench/article/metrics';
import { unpackTrees } from '~/collector/article/model/boosted-trees';
import { ROW_WIDTH } from '~/collector/article/model/rows';

test('a packed tree gives the probability that the saved one does, early leaves included', () => {
  const tree = {
    left_children: [1, -1, 3, -1, -1],
    right_children: [2, -1, 4, -1, -1],
    split_indices: [7, 0, 200, 0, 0],
    split_conditions: [10, -1, 99.5, 0.25, 1],
  };
  const predict = unpackTrees(packTrees([tree, tree], 3));
  const nearForks = fc.constantFrom(0, 9, 10, 99, 100, 255);
  fc.assert(
    fc.property(nearForks, nearForks, (first, second) => {
      const values = new Uint8ClampedArray(2 * ROW_WIDTH);
      values[ROW_WIDTH + 7] = first;
      values[ROW_WIDTH + 200] = second;
      const leaf = first < 10 ? -1 : second < 99.5 ? 0.25 : 1;
      expect(predict({ width: ROW_WIDTH, values }, 1)).toBeCloseTo(1 / (1 + Math.exp(-2 * leaf)), 2);
    }),
  );
});

test('the shipped model stays under 300 KB', () => {
  expect(statSync('collector/article/trained-model.json').size).toBeLessThan(300_000);
});

test('all of a site falls in one fold', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{5,10}$/), (name) => {
      const hosts = [`${name}.com`, `www.${name}.com`, `blog.${name}.co.uk`];
      expect(new Set(hosts.map((host) => foldOf(`https://${host}/a`))).size).toBe(1);
    }),
  );
});

test.each([
  ['mixed', { text: 'Pears and plums ripen' }, 'pears PEARS plums', 2 / 3, 1 / 2],
  ['news', { text: 'a b c d e f' }, 'a b c d E', 1 / 2, 1 / 3],
  ['multilingual', { with: ['ripe  pears', 'plums'], without: ['Log in'] }, 'ripe\npears Log in', 1 / 2, 1 / 2],
])('%s is scored by its own metric', (corpus, labels, text, precision, recall) => {
  expect(scoreCorpus(corpus, [matchPage(corpus, labels, text)])).toMatchObject({ precision, recall });
});
