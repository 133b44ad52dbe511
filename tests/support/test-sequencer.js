const { default: Sequencer } = require('@jest/test-sequencer');

/** The route tests fill the transform cache of both screen projects, while other workers run no screen test. */
const FIRST_PATH_PATTERNS = [/routes\.test|marketplace/, /tests\/(rules|queries)/];

function getRank({ path }) {
  const index = FIRST_PATH_PATTERNS.findIndex((pattern) => pattern.test(path));
  return index === -1 ? FIRST_PATH_PATTERNS.length : index;
}

/**
 * Interleaves the projects, each with its longest files first. A function test leaves its core idle while it waits
 * for the emulator, and a screen test uses more than one.
 */
module.exports = class extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);

    function getFractionOfProject(test) {
      const projectTests = sortedTests.filter(({ context }) => context === test.context);
      return projectTests.indexOf(test) / projectTests.length;
    }

    return sortedTests.toSorted(
      (first, second) =>
        getRank(first) - getRank(second) || getFractionOfProject(first) - getFractionOfProject(second),
    );
  }
};
