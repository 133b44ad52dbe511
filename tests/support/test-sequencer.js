const { default: Sequencer } = require('@jest/test-sequencer');

/** The longest files start first. With an empty transform cache, the route tests fill it for both screen projects. */
const FIRST_PATH_PATTERNS = [/routes\.test|marketplace/, /tests\/(rules|queries)/];

function getRank({ path }) {
  const index = FIRST_PATH_PATTERNS.findIndex((pattern) => pattern.test(path));
  return index === -1 ? FIRST_PATH_PATTERNS.length : index;
}

function calculateFractionOfProject(test, sortedTests) {
  const projectTests = sortedTests.filter(({ context }) => context === test.context);
  return projectTests.indexOf(test) / projectTests.length;
}

/**
 * Interleaves the projects, each with its longest files first. A function test leaves its core idle while it waits
 * for the emulator, and a screen test uses more than one.
 */
module.exports = class extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return sortedTests
      .map((test) => ({ test, rank: getRank(test), fraction: calculateFractionOfProject(test, sortedTests) }))
      .sort((first, second) => first.rank - second.rank || first.fraction - second.fraction)
      .map(({ test }) => test);
  }
};
