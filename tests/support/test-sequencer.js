const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * The longest files run first. The route tests also fill the transform cache of both screen projects,
 * while the other workers run the Node projects.
 */
const PATH_PATTERNS = [/routes\.test\.tsx$/, /marketplace/, /\.ts$/, /\.tsx$/];

const getRank = ({ path }) => PATH_PATTERNS.findIndex((pattern) => pattern.test(path));

module.exports = class extends Sequencer {
  async sort(tests) {
    return (await super.sort(tests)).sort((first, second) => getRank(first) - getRank(second));
  }
};
