const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * The route tests run first: the emulator keeps the listeners of earlier screen tests, which makes seeding
 * several times slower. They also fill the transform cache of both screen projects, while the other
 * workers run the Node projects.
 */
const PATH_PATTERNS = [/routes\.test\.tsx$/, /marketplace/, /\.ts$/, /\.tsx$/];

const getRank = ({ path }) => PATH_PATTERNS.findIndex((pattern) => pattern.test(path));

module.exports = class extends Sequencer {
  async sort(tests) {
    return (await super.sort(tests)).sort((first, second) => getRank(first) - getRank(second));
  }
};
