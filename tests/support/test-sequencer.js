const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * The route tests run first: the emulator keeps the listeners of earlier screen tests, which makes seeding
 * several times slower. The other screen tests follow, so that short files fill the workers at the end.
 */
const PATH_PATTERNS = [/routes\.test\.tsx$/, /marketplace/, /\.tsx$/, /./];

const getRank = ({ path }) => PATH_PATTERNS.findIndex((pattern) => pattern.test(path));

module.exports = class extends Sequencer {
  async sort(tests) {
    return (await super.sort(tests)).sort((first, second) => getRank(first) - getRank(second));
  }
};
