const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Files run in the order of the first pattern that they match. The route tests fill the transform cache of both
 * screen projects while the other workers run the function tests, and the shortest files end the run.
 */
const PATH_PATTERNS = [/routes\.test|marketplace/, /tests\/functions/, /\.tsx$/, /./];

const getRank = ({ path }) => PATH_PATTERNS.findIndex((pattern) => pattern.test(path));

module.exports = class extends Sequencer {
  async sort(tests) {
    return (await super.sort(tests)).sort((first, second) => getRank(first) - getRank(second));
  }
};
