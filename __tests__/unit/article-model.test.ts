import { statSync } from 'node:fs';
import fc from 'fast-check';
import { foldOf } from '~/bench/article/folds';
import { fitNetwork } from '~/bench/article/learn/network';
import { packNetwork, packTrees } from '~/bench/article/learn/pack';
import { fitTrees } from '~/bench/article/learn/trees';
import { matchPage, scoreCorpus } from '~/bench/article/metrics';
import { measurePage } from '~/collector/article/features';
import { HINTS, hintSet } from '~/collector/article/features/hints';
import { unpackTrees } from '~/collector/article/model/boosted-trees';
import { addContext } from '~/collector/article/model/context';
import { ROW_WIDTH } from '~/collector/article/model/feature-table';
import { describePassages } from '~/collector/article/model/features';
import { unpackNetwork } from '~/collector/article/model/network';
import { startRun } from '~/collector/article/outline/runs';
import model from '~/collector/article/trained-model.json';

test('a packed tree gives the log-odds that the fitted one does, early leaves included', () => {
  const tree = {
    forks: [
      [7, 9],
      [0, 255],
      [200, 99],
    ],
    leaves: [-1, 0, 0.25, 1],
  };
  const predict = unpackTrees(packTrees([tree, tree]));
  const nearForks = fc.constantFrom(0, 9, 10, 99, 100, 255);
  fc.assert(
    fc.property(nearForks, nearForks, (first, second) => {
      const values = new Uint8ClampedArray(2 * ROW_WIDTH);
      values[ROW_WIDTH + 7] = first;
      values[ROW_WIDTH + 200] = second;
      const leaf = first < 10 ? -1 : second < 99.5 ? 0.25 : 1;
      expect(predict(values, 1)).toBeCloseTo(2 * leaf, 2);
    }),
  );
});

test('a packed network gives the log-odds that the fitted one does', () => {
  const weights = [
    [1, -0.5],
    [-0.25, 0.75],
  ];
  const predict = unpackNetwork(
    packNetwork({
      weights,
      centres: [100, 20],
      scales: [0.01, 0.02],
      biases: [0.3, -0.1],
      outputWeights: [1, -1.5],
      outputBias: 0.5,
    }),
  );
  fc.assert(
    fc.property(fc.nat(255), fc.nat(255), (first, second) => {
      const [x, y] = [(first - 100) * 0.01, (second - 20) * 0.02];
      const expected = 0.5 + Math.max(0, 0.3 + x - 0.5 * y) - 1.5 * Math.max(0, -0.1 - 0.25 * x + 0.75 * y);
      expect(predict(Uint8ClampedArray.of(first, second), 0)).toBeCloseTo(expected, 1);
    }),
  );
});

test.each([
  ['trees', (rows) => unpackTrees(packTrees(fitTrees(rows, { trees: 30, featureShare: 1 })))],
  ['a network', (rows) => unpackNetwork(packNetwork(fitNetwork(rows, { steps: 600, batch: 32 })))],
])('%s can learn a rule that no one feature tells, from the rows with most weight', (_, fit) => {
  const points = fc.sample(fc.uint8Array({ minLength: 3, maxLength: 3 }), { seed: 1, numRuns: 1200, unbiased: true });
  const rule = ([first, second]) => first > 100 !== second > 150;
  const predict = fit(
    points.slice(200).flatMap((features) => [
      { features, value: Number(rule(features)), weight: 20 },
      { features, value: Number(!rule(features)), weight: 1 },
    ]),
  );
  const right = points.slice(0, 200).filter((features) => predict(features, 0) > 0 === rule(features));
  expect(right.length).toBeGreaterThan(180);
});

test('the shipped model was trained on the features that the code computes', () => {
  const head = {
    url: 'https://orchard.example/',
    title: '',
    socialTitles: [],
    siteName: '',
    description: '',
    type: '',
  };
  const block = {
    ...startRun(null, 0).tally,
    characters: 6,
    lines: 1,
    box: 0,
    kind: 'text',
    level: 0,
    text: 'Pears.',
    innerName: '',
    address: '',
    style: null,
  };
  const features = measurePage(
    { head, boxes: [{ parent: -1, tag: 'body', name: '' }], blocks: [block], media: [] },
    model.lexicon,
  );
  const table = describePassages(features, null, model.lexicon);
  expect(model.network.scales).toHaveLength(table.width);
  addContext(table, features, Float32Array.of(0.5));
  expect(model.features.split(' ')).toEqual(table.names);
  expect(table.width).toBeLessThanOrEqual(ROW_WIDTH);
});

test('no two hints share a bit, however many there are', () => {
  expect(new Set(HINTS.map((hint) => String(hintSet(hint)))).size).toBe(HINTS.length);
});

test('the shipped model stays under 150 KB', () => {
  expect(statSync('collector/article/trained-model.json').size).toBeLessThan(150_000);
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
