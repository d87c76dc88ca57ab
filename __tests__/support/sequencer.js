const Sequencer = require('@jest/test-sequencer').default;

const isSlow = ({ path }) => /acceptance.(walk|accessibility)/.test(path);

/** Without times from an earlier run, Jest starts small files last, and two of the slowest are small. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => isSlow(other) - isSlow(one));
  }
};
