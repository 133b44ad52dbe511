const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Long files start first, also when Jest has no timings. With an empty transform cache, the route tests fill it
 * for both screen projects while the other workers run the files of the second pattern.
 */
const FIRST_PATH_PATTERNS = [
  /routes\.test|marketplace/,
  /tests\/queries|rules\/core|reconciliation/,
  /format-1\/screens|acceptance|\.group\.js/,
];

function getRank({ path }) {
  const index = FIRST_PATH_PATTERNS.findIndex((pattern) => pattern.test(path));
  return index === -1 ? FIRST_PATH_PATTERNS.length : index;
}

module.exports = class extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return sortedTests.toSorted((first, second) => getRank(first) - getRank(second));
  }
};
