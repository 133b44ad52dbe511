const { default: Sequencer } = require('@jest/test-sequencer');

const SCREEN_PROJECT_NAMES = ['screens', 'android'];
const getProjectName = (test) => test.context.config.displayName.name;

/**
 * With an empty cache, each screen project spends a minute transforming the app. One file of each runs
 * first, while the other workers run the Node projects, so that no two workers transform the same modules.
 */
module.exports = class WarmCacheSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstScreenTests = SCREEN_PROJECT_NAMES.flatMap(
      (name) => sortedTests.find((test) => getProjectName(test) === name) ?? [],
    );
    const nodeTests = sortedTests.filter((test) => !SCREEN_PROJECT_NAMES.includes(getProjectName(test)));
    return [...new Set([...firstScreenTests, ...nodeTests, ...sortedTests])];
  }
};
