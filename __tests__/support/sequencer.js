const Sequencer = require('@jest/test-sequencer').default;

const isSlow = ({ path }) => path.includes('acceptance');

/** Without times from an earlier run, Jest starts small files last, and the slowest acceptance tests are small. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => isSlow(other) - isSlow(one));
  }
};
